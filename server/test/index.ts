export * from './builders';
export * from './connectSocket';
export * from './countQueries';
export * from './createApiClient';
export * from './listAuditEvents';
export * from './punches';
export * from './sharedCodes';
export * from './startTestServer';
