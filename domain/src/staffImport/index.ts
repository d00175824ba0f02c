export * from './errorCodes';
export * from './findStaffTable';
export * from './headers';
export * from './limits';
export { getIdentityKey } from './matchStoredStaff';
export * from './planStaffImport';
export * from './responses';
export * from './schemas';
export * from './sheet';
