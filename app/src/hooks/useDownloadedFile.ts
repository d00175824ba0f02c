import { useEffect, useState } from 'react';

import type { LocalFile } from '../device/files/LocalFile';
import { useAppDispatch } from '../redux/hooks';
import { downloadFile, type FileRequest } from '../services/downloadFile';

/** Has neither field while the download runs. */
interface DownloadResult {
  file?: LocalFile;
  error?: unknown;
}

/** Downloads a file of the API on mount, and again when `request` changes. */
export function useDownloadedFile(request: FileRequest): DownloadResult & { retry: () => void } {
  const { path, fileName, mimeType } = request;
  const dispatch = useAppDispatch();
  const [attemptNumber, setAttemptNumber] = useState(1);
  const [lastDownload, setLastDownload] = useState<{ key: string; result: DownloadResult }>();
  const key = `${attemptNumber} ${path}`;

  useEffect(() => {
    let isCurrent = true;
    function storeResult(result: DownloadResult): void {
      if (isCurrent) {
        setLastDownload({ key, result });
      }
    }

    dispatch(downloadFile({ path, fileName, mimeType })).then(
      (file) => storeResult({ file }),
      (error: unknown) => storeResult({ error }),
    );
    return () => {
      isCurrent = false;
    };
  }, [dispatch, key, path, fileName, mimeType]);

  const result = lastDownload?.key === key ? lastDownload.result : {};
  return { ...result, retry: () => setAttemptNumber(attemptNumber + 1) };
}
