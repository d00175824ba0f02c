import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';

const DIRECTORY_NAME = 'documents';
const RESERVED_CHARACTERS = /[\\/:*?"<>|[\]^]/g;

/** Returns a path in a new directory, so that two files with one `fileName` never collide. */
export function allocateCacheFile(fileName: string): File {
  const directory = new Directory(Paths.cache, DIRECTORY_NAME, randomUUID());
  directory.create({ intermediates: true });
  return new File(directory, fileName.replace(RESERVED_CHARACTERS, '-'));
}

export function deleteCacheDirectory(): void {
  const directory = new Directory(Paths.cache, DIRECTORY_NAME);
  if (directory.exists) {
    directory.delete();
  }
}
