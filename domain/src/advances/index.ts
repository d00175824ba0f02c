export * from './advance';
export * from './errorCodes';
export * from './schemas';
