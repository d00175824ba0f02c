export * from './groupBy';
export * from './splitIntoBatches';
export * from './sumBy';
