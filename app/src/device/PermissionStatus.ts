/** After `denied` the system prompt can appear again. After `blocked` only Settings can grant it. */
export type PermissionStatus = 'undetermined' | 'granted' | 'denied' | 'blocked';
