export * from './delivery';
export * from './payment';
