import { MINUTE_MS, SECOND_MS } from '../time';

/** 64 kbit/s, the speed of a prepaid plan after its daily data is used. */
const MIN_BYTES_PER_SECOND = 8000;
const BASE_TIMEOUT_MS = MINUTE_MS;

/** Returns how long the app and the server wait for an upload of `sizeBytes`. */
export function getUploadTimeoutMs(sizeBytes: number): number {
  return BASE_TIMEOUT_MS + Math.ceil(sizeBytes / MIN_BYTES_PER_SECOND) * SECOND_MS;
}
