import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';

const DIRECTORY_NAME = 'documents';
/** Where Expo's modules leave selfies, photos of documents, picked files and posters. */
const LIBRARY_DIRECTORY_NAMES = [
  'Camera',
  'DocumentPicker',
  'ImageManipulator',
  'ImagePicker',
  'Print',
];
const RESERVED_CHARACTERS = /[\\/:*?"<>|[\]^]/g;

/** Returns a path in a new directory, so that two files with one `fileName` never collide. */
export function allocateCacheFile(fileName: string): File {
  const directory = new Directory(Paths.cache, DIRECTORY_NAME, randomUUID());
  directory.create({ intermediates: true });
  return new File(directory, fileName.replace(RESERVED_CHARACTERS, '-'));
}

export function deleteCacheDirectories(): void {
  for (const name of [DIRECTORY_NAME, ...LIBRARY_DIRECTORY_NAMES]) {
    const directory = new Directory(Paths.cache, name);
    if (directory.exists) {
      directory.delete();
    }
  }
}
