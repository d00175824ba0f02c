import type { LocalFile } from '@dinbahi/app/src/device/files/LocalFile';

/** The content lives in a `data:` URI, which both Node and a browser's `<img>` can read. */
export function createMemoryFile(
  name: string,
  mimeType: string,
  content: string | Uint8Array,
): LocalFile {
  const bytes = typeof content === 'string' ? new TextEncoder().encode(content) : content;
  const base64 = btoa(Array.from(bytes, (byte) => String.fromCharCode(byte)).join(''));
  return { uri: `data:${mimeType};base64,${base64}`, name, mimeType, sizeBytes: bytes.length };
}

export function readFileBytes({ uri }: Pick<LocalFile, 'uri'>): Uint8Array<ArrayBuffer> {
  const base64 = uri.slice(uri.indexOf(',') + 1);
  return Uint8Array.from(atob(base64), (character) => character.charCodeAt(0));
}

export function readFileText(file: LocalFile): string {
  return new TextDecoder().decode(readFileBytes(file));
}
