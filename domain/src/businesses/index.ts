export * from './business';
export * from './errorCodes';
