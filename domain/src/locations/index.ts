export * from './responses';
export * from './retention';
export * from './schemas';
export * from './trail';
export * from './workingSpans';
