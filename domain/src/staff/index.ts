export * from './employment';
export * from './errorCodes';
export * from './invite';
export * from './payTerms';
export * from './responses';
export * from './roles';
export * from './schemas';
