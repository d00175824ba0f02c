export * from './errorCodes';
export * from './getLeaveRefusal';
export * from './leaveBalances';
export * from './leaveCalendar';
export * from './leaveContext';
export * from './leaveRequest';
export * from './leaveType';
export * from './schemas';
