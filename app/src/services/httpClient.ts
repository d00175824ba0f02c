import { SECOND_MS } from '@dinbahi/domain/time';
import axios, { AxiosError, type AxiosRequestConfig, type AxiosResponse } from 'axios';

import { toResponseError, type RequestError } from './requestError';

const DEFAULT_TIMEOUT_MS = 15 * SECOND_MS;
const UPLOAD_TIMEOUT_MS = 180 * SECOND_MS;

export interface ApiRequest extends Pick<
  AxiosRequestConfig,
  'data' | 'headers' | 'params' | 'signal' | 'timeout'
> {
  url: string;
  method?: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
}

export type ApiResult<Data> =
  { data: Data; error?: undefined } | { data?: undefined; error: RequestError };

export interface HttpClient {
  /** Reports every HTTP and network failure in the result. */
  send<Data>(request: ApiRequest, token: string | null): Promise<ApiResult<Data>>;
}

/** A success of the API is either empty or JSON. A Wi-Fi login page answers 200 with HTML. */
function isApiSuccess({ status, data }: AxiosResponse): boolean {
  return status === 204 || (status < 300 && typeof data === 'object');
}

export function createHttpClient(apiUrl: string): HttpClient {
  const instance = axios.create({
    baseURL: apiUrl,
    validateStatus: null,
    transitional: { clarifyTimeoutError: true },
  });

  return {
    async send(request, token) {
      try {
        const response = await instance.request({
          timeout: request.data instanceof FormData ? UPLOAD_TIMEOUT_MS : DEFAULT_TIMEOUT_MS,
          ...request,
          headers: { ...request.headers, Authorization: token && `Bearer ${token}` },
        });

        return isApiSuccess(response)
          ? { data: response.data }
          : { error: toResponseError(response.status, response.data) };
      } catch (error) {
        if (!axios.isAxiosError(error)) {
          throw error;
        }
        return { error: { kind: error.code === AxiosError.ETIMEDOUT ? 'timeout' : 'network' } };
      }
    },
  };
}
