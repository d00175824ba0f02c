export * from './createI18n';
export * from './formatDates';
export * from './formatDistance';
export * from './formatFileSize';
export * from './formatTimes';
export * from './joinTexts';
export * from './languages';
export * from './translateErrorCode';
