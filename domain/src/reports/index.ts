export * from './attendanceRows';
export * from './errorCodes';
export * from './movementRows';
export * from './report';
export * from './reportTables';
export * from './reportTexts';
export * from './schemas';
export * from './totals';
