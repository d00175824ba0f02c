import type { MeasuredPosition } from '@dinbahi/domain/geo';
import { SELFIE_MAX_BYTES, SELFIE_MAX_SIDE_PX, selfieDetailsSchema } from '@dinbahi/domain/selfies';
import type { Clock } from '@dinbahi/domain/time';
import type { Request, Response } from 'express';

import { parseInput } from '../../http/parseInput';
import { receiveUpload } from '../../http/receiveUpload';
import { normaliseImage } from '../../images/normaliseImage';

export interface SelfieUpload extends MeasuredPosition {
  /** A JPEG. */
  photo: Buffer;
  /** Converted to the server's clock. */
  takenAtMs: number;
  isMocked: boolean;
}

export async function receiveSelfieUpload(
  clock: Clock,
  request: Request,
  response: Response,
): Promise<SelfieUpload> {
  // Read before the body, whose transfer time would otherwise count as clock skew.
  const startedAtMs = clock.now().getTime();

  const { content, fields } = await receiveUpload(request, response, {
    fieldName: 'photo',
    maxBytes: SELFIE_MAX_BYTES,
  });
  const { takenAt, sentAt, ...location } = parseInput(selfieDetailsSchema, fields);
  const clockSkewMs = Date.parse(sentAt) - startedAtMs;

  return {
    ...location,
    photo: await normaliseImage(content, SELFIE_MAX_SIDE_PX),
    takenAtMs: Date.parse(takenAt) - clockSkewMs,
  };
}
