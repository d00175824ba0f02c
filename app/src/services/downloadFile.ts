import { DownloadError } from '../device/files/DownloadError';
import type { LocalFile } from '../device/files/LocalFile';
import { selectToken } from '../redux/authSlice';
import type { AppThunk } from '../redux/store';
import { toResponseError, type RequestError } from './requestError';
import { endSessionIfExpired } from './sendRequest';

export interface FileRequest {
  /** The API path, with any query string. */
  path: string;
  fileName: string;
  mimeType: string;
}

function toRequestError(error: unknown): RequestError {
  if (!(error instanceof DownloadError)) {
    return { kind: 'network' };
  }

  try {
    return toResponseError(error.status, JSON.parse(error.responseText));
  } catch {
    return { kind: 'foreign_response' };
  }
}

/** Downloads a file of the API into the cache directory. Rejects with a `RequestError`. */
export function downloadFile({ path, ...file }: FileRequest): AppThunk<Promise<LocalFile>> {
  return async (dispatch, getState, { apiUrl, device }) => {
    const token = selectToken(getState()) ?? '';

    try {
      return await device.files.download({ ...file, url: `${apiUrl}${path}`, token });
    } catch (error) {
      const requestError = toRequestError(error);
      dispatch(endSessionIfExpired(token, requestError));
      throw requestError;
    }
  };
}
