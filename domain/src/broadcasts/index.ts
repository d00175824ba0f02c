export * from './broadcast';
export * from './errorCodes';
export * from './schemas';
