export * from './errorCodes';
export * from './schemas';
export * from './selfieRequest';
export * from './selfieStatus';
