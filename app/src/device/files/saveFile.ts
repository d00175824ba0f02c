import { Directory, File, Paths } from 'expo-file-system';

import { hasNativeErrorCode } from '../hasNativeErrorCode';
import { allocateCacheFile } from './cacheDirectory';
import type { LocalFile } from './LocalFile';

/** Android's code, then iOS's. */
const CANCELLATION_CODES = ['ERR_PICKER_CANCELLED', 'ERR_FILE_PICKING_CANCELLED'];

async function pickDirectory(): Promise<Directory | null> {
  try {
    return await Directory.pickDirectoryAsync();
  } catch (error) {
    if (hasNativeErrorCode(error, CANCELLATION_CODES)) {
      return null;
    }
    throw error;
  }
}

/** On iOS, creating a file with an existing name throws. */
function findUnusedName(directory: Directory, fileName: string): string {
  const usedNames = new Set(directory.list().map((entry) => entry.name));
  const extension = Paths.extname(fileName);
  const baseName = fileName.slice(0, fileName.length - extension.length);

  let candidateName = fileName;
  for (let copyNumber = 1; usedNames.has(candidateName); copyNumber += 1) {
    candidateName = `${baseName} (${copyNumber})${extension}`;
  }
  return candidateName;
}

export async function saveFile({ uri, name }: LocalFile): Promise<boolean> {
  const directory = await pickDirectory();
  if (!directory) {
    return false;
  }

  // An export can be too large for memory. Android copies into a picked directory only under the
  // source's own name, so the file gets its final name in the cache first.
  const namedCopy = allocateCacheFile(findUnusedName(directory, name));
  await new File(uri).copy(namedCopy);
  await namedCopy.copy(directory);
  namedCopy.delete();
  return true;
}
