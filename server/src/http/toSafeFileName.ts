/** Leaves room for the extension within the 255 bytes that file systems allow. */
const MAX_BASE_NAME_BYTES = 200;
const RESERVED_CHARACTERS = /[\\/:*?"<>|\p{Control}\p{Surrogate}\p{Bidi_Control}]/gu;
const EXTENSION = /\.\w{1,5}$/;

function truncateToBytes(text: string, maxBytes: number): string {
  const { read } = new TextEncoder().encodeInto(text, new Uint8Array(maxBytes));
  return text.slice(0, read);
}

/** Returns `fileName` as one path segment that Android, iOS and Windows accept. */
export function toSafeFileName(fileName: string): string {
  const extension = EXTENSION.exec(fileName)?.[0] ?? '';
  const baseName = fileName.replace(EXTENSION, '').replace(RESERVED_CHARACTERS, '-');

  return `${truncateToBytes(baseName, MAX_BASE_NAME_BYTES)}${extension}`;
}
