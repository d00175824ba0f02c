import { File, Paths } from 'expo-file-system';

/** Writes to expo-file-system's own in-memory mock, and returns the file's URI. */
export function writeCacheFile(fileName, content) {
  const file = new File(Paths.cache, fileName);
  file.create({ overwrite: true });
  file.write(content);
  return file.uri;
}

export function buildCodedError(code) {
  return Object.assign(new Error(code), { code });
}
