export * from './account';
export * from './errorCodes';
export * from './schemas';
