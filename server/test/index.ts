export * from './builders';
export * from './connectSocket';
export * from './createApiClient';
export * from './punches';
export * from './startTestServer';
