import type { Connectivity } from '@dinbahi/app/src/device/connectivity/Connectivity';
import { DownloadError } from '@dinbahi/app/src/device/files/DownloadError';
import type { Files } from '@dinbahi/app/src/device/files/Files';
import type { LocalFile } from '@dinbahi/app/src/device/files/LocalFile';

import { createMemoryFile, readFileBytes } from './memoryFile';

export interface FakeFiles extends Files {
  persistedPhotos: Map<string, LocalFile>;
  saved: LocalFile[];
  shared: LocalFile[];
}

export function createFakeFiles(connectivity: Connectivity): FakeFiles {
  const persistedPhotos = new Map<string, LocalFile>();
  const saved: LocalFile[] = [];
  const shared: LocalFile[] = [];

  return {
    async download({ url, token, fileName, mimeType }) {
      if (!(await connectivity.isOnline())) {
        throw new Error(`Cannot download url=${url} while offline`);
      }

      const response = await fetch(url, { headers: { Authorization: `Bearer ${token}` } });
      if (!response.ok) {
        throw new DownloadError(response.status, await response.text());
      }
      return createMemoryFile(fileName, mimeType, new Uint8Array(await response.arrayBuffer()));
    },
    // Memory files have no cache directory to clear.
    clearCache: async () => {},
    deleteTemporaryFile: async () => {},
    persistPhoto: async (photoId, photo) => void persistedPhotos.set(photoId, photo),
    getPersistedPhoto: (photoId) => persistedPhotos.get(photoId) ?? null,
    deletePersistedPhoto: async (photoId) => void persistedPhotos.delete(photoId),
    share: async (file) => void shared.push(file),
    async save(file) {
      saved.push(file);
      return true;
    },
    appendToFormData(formData, fieldName, file) {
      const blob = new Blob([readFileBytes(file)], { type: file.mimeType });
      formData.append(fieldName, blob, file.name);
    },
    persistedPhotos,
    saved,
    shared,
  };
}
