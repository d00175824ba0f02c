import type { LocalFile } from '@dinbahi/app/src/device/files/LocalFile';

import { createMemoryFile } from '../fakes/memoryFile';

export async function downloadInBrowser(file: LocalFile): Promise<void> {
  const link = document.createElement('a');
  link.href = file.uri;
  link.download = file.name;
  link.click();
}

export async function pickBrowserFile(mimeTypes: string[]): Promise<LocalFile | null> {
  const input = document.createElement('input');
  input.type = 'file';
  input.accept = mimeTypes.join(',');

  await new Promise((resolve) => {
    input.onchange = resolve;
    input.oncancel = resolve;
    input.click();
  });

  const file = input.files?.[0];
  if (!file) {
    return null;
  }
  return createMemoryFile(file.name, file.type, new Uint8Array(await file.arrayBuffer()));
}
