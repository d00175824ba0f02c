export * from './auditEntry';
export * from './auditEvent';
