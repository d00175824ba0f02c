// Unlike File.downloadFileAsync, this API reports the status and body of a refused request.
import { downloadAsync, FileSystemSessionType } from 'expo-file-system/legacy';

import { allocateCacheFile } from './cacheDirectory';
import { describeFile } from './describeFile';
import { DownloadError } from './DownloadError';
import type { DownloadRequest } from './Files';
import type { LocalFile } from './LocalFile';

export async function downloadFile(request: DownloadRequest): Promise<LocalFile> {
  const file = allocateCacheFile(request.fileName);
  const { status } = await downloadAsync(request.url, file.uri, {
    headers: { Authorization: `Bearer ${request.token}` },
    // An iOS background session retries without limit while offline instead of failing.
    sessionType: FileSystemSessionType.FOREGROUND,
  });

  if (status < 200 || status > 299) {
    const responseText = await file.text();
    file.delete();
    throw new DownloadError(status, responseText);
  }
  return describeFile(file.uri, file.name, request.mimeType);
}
