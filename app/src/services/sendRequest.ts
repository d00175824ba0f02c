import { selectToken, signedOut } from '../redux/authSlice';
import type { CoreThunk } from '../redux/store';
import type { ApiRequest, ApiResult } from './httpClient';
import { hasErrorCode, type RequestError } from './requestError';

/** Ends the session if `error` says that its token is no longer valid. */
export function endSessionIfExpired(token: string | null, error?: RequestError): CoreThunk {
  return (dispatch, getState) => {
    const isCurrentToken = token !== null && token === selectToken(getState());

    if (isCurrentToken && hasErrorCode(error, 'unauthenticated')) {
      dispatch(signedOut({ isSessionExpired: true }));
    }
  };
}

/** Sends `request` once, with the token that is current at the moment of the dispatch. */
export function sendRequest<Data>(request: ApiRequest): CoreThunk<Promise<ApiResult<Data>>> {
  return async (dispatch, getState, { httpClient }) => {
    const token = selectToken(getState());
    const result = await httpClient.send<Data>(request, token);

    dispatch(endSessionIfExpired(token, result.error));
    return result;
  };
}
