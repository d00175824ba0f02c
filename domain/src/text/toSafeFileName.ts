/** Leaves room for a suffix and the extension within the 255 bytes that file systems allow. */
const MAX_BASE_NAME_BYTES = 200;
const RESERVED_CHARACTERS = /[\\/:*?"<>|\p{Control}\p{Surrogate}\p{Bidi_Control}]/gu;
const EXTENSION = /\.\w{1,5}$/;

function countUtf8Bytes(text: string): number {
  return encodeURI(text).replace(/%../g, '_').length;
}

/** Returns `fileName` as one path segment that Android, iOS and Windows accept. */
export function toSafeFileName(fileName: string): string {
  const extension = EXTENSION.exec(fileName)?.[0] ?? '';
  const characters = [...fileName.replace(EXTENSION, '').replace(RESERVED_CHARACTERS, '-')];

  while (countUtf8Bytes(characters.join('')) > MAX_BASE_NAME_BYTES) {
    characters.pop();
  }
  return `${characters.join('')}${extension}`;
}
