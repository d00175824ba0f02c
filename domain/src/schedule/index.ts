export * from './resolveScheduleHistory';
export * from './schedule';
export * from './workday';
