import { idSchema } from '@dinbahi/domain/api';
import type { Request } from 'express';

import { ApiError } from './ApiError';

/** Returns the path parameter `name` as a lower-case UUID. Any other value is a 404. */
export function getPathId(request: Request, name: string): string {
  const result = idSchema.safeParse(request.params[name]);
  if (!result.success) {
    throw new ApiError(404, 'not_found', `Path parameter ${name} is not a UUID`);
  }
  return result.data;
}
