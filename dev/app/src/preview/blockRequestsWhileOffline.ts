import type { Connectivity } from '@dinbahi/app/src/device/connectivity/Connectivity';
import axios, { AxiosError } from 'axios';

/** Applies to the axios instances that are created after this call. */
export function blockRequestsWhileOffline(connectivity: Connectivity): void {
  const sendRequest = axios.getAdapter('xhr');

  axios.defaults.adapter = async (config) => {
    if (!(await connectivity.isOnline())) {
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    }
    return sendRequest(config);
  };
}
