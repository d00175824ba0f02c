export * from './errorCodes';
export * from './staffDocument';
