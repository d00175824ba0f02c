export * from './checkpoint';
export * from './errorCodes';
export * from './holiday';
export * from './outlet';
