export * from './builders';
export * from './connectSocket';
export * from './countQueries';
export * from './createApiClient';
export * from './punches';
export * from './startTestServer';
