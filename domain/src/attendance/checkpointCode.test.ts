import { describe, expect, it } from 'vitest';

import { decodeCheckpointCode, encodeCheckpointCode } from './checkpointCode';

const CODE = { checkpointId: '3f2b8c1e-7a44-4d0b-9c55-0e6f1a2b3c4d', secret: 'abc' };
const PAYLOAD = '{"v":1,"cp":"3f2b8c1e-7a44-4d0b-9c55-0e6f1a2b3c4d","s":"abc"}';

describe('checkpoint codes', () => {
  it('encodes the version, checkpoint id and secret', () => {
    expect(encodeCheckpointCode(CODE)).toBe(PAYLOAD);
  });

  it('decodes a payload', () => {
    expect(decodeCheckpointCode(PAYLOAD)).toEqual(CODE);
  });

  it.each(['upi://pay?pa=shop@upi', '', 'null', '{"v":1}', PAYLOAD.replace('"v":1', '"v":2')])(
    'returns null for the foreign code %j',
    (text) => {
      expect(decodeCheckpointCode(text)).toBeNull();
    },
  );
});
