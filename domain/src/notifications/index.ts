export * from './notification';
export * from './schemas';
