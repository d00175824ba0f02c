export type BroadcastErrorCode = 'broadcast_has_no_recipients';
