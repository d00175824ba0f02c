export * from './delivery';
export * from './getPayslipFileName';
export * from './payment';
export * from './responses';
export * from './schemas';
