import { networkInterfaces } from 'node:os';

export const API_PORT = Number(process.env.PORT || 4000);
export const CHECKPOINT_LIST_PORT = Number(process.env.CHECKPOINT_LIST_PORT || API_PORT + 1);
export const METRO_PORT = Number(process.env.METRO_PORT || 8081);
export const PREVIEW_PORT = Number(process.env.PREVIEW_PORT || 8082);

export const LOCAL_API_URL = `http://localhost:${API_PORT}`;

/** Returns the API's address for a phone on the same network. */
export function getPhoneApiUrl(): string {
  const lanAddress = Object.values(networkInterfaces())
    .flat()
    .find((entry) => entry?.family === 'IPv4' && !entry.internal)?.address;

  return process.env.EXPO_PUBLIC_API_URL || `http://${lanAddress ?? 'localhost'}:${API_PORT}`;
}
