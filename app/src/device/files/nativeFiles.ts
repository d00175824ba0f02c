import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { deleteCacheDirectories } from './cacheDirectory';
import { describePhoto } from './describeFile';
import { downloadFile } from './downloadFile';
import type { Files } from './Files';
import { saveFile } from './saveFile';

function getPhotoFile(photoId: string): File {
  return new File(Paths.document, `photo-${photoId}.jpg`);
}

function deleteExistingFile(file: File): void {
  if (file.exists) {
    file.delete();
  }
}

export const nativeFiles: Files = {
  download: downloadFile,
  clearCache: async () => deleteCacheDirectories(),
  deleteTemporaryFile: async ({ uri }) => deleteExistingFile(new File(uri)),
  persistPhoto: (photoId, photo) =>
    new File(photo.uri).copy(getPhotoFile(photoId), { overwrite: true }),
  getPersistedPhoto(photoId) {
    const file = getPhotoFile(photoId);
    return file.exists ? describePhoto(file.uri) : null;
  },
  deletePersistedPhoto: async (photoId) => deleteExistingFile(getPhotoFile(photoId)),
  share: ({ uri, name, mimeType }) => shareAsync(uri, { mimeType, dialogTitle: name }),
  save: saveFile,
  appendToFormData(formData, fieldName, { uri, name, mimeType }) {
    // React Native's FormData streams a part of this shape from disk. The DOM types omit it.
    formData.append(fieldName, { uri, name, type: mimeType } as unknown as Blob);
  },
};
