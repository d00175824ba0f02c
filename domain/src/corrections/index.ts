export * from './correctionTimes';
export * from './errorCodes';
export * from './responses';
export * from './schemas';
