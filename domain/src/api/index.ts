export * from './errorCodes';
export * from './fieldErrorCodes';
export * from './fieldSchemas';
export * from './getUploadTimeoutMs';
export * from './paging';
export * from './validateInput';
