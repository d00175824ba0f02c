import { File } from 'expo-file-system';

import type { LocalFile } from './LocalFile';

export function describeFile(uri: string, name: string, mimeType: string): LocalFile {
  return { uri, name, mimeType, sizeBytes: new File(uri).size };
}

export function describePhoto(uri: string): LocalFile {
  return describeFile(uri, 'photo.jpg', 'image/jpeg');
}
