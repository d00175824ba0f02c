export * from './account';
export * from './errorCodes';
export * from './formSchemas';
export * from './joinCode';
export * from './schemas';
