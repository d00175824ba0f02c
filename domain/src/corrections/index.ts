export * from './correctionTimes';
export * from './errorCodes';
export * from './marks';
export * from './responses';
export * from './schemas';
export * from './suggestions';
