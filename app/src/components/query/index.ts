export { QueryContent } from './QueryContent';
export { QueryFallback } from './QueryFallback';
export { QueryFallbackScreen } from './QueryFallbackScreen';
export { QueryListScreen } from './QueryListScreen';
export { getQueryData, refreshQuery, type QueryResult } from './queryResult';
export { QueryScreen } from './QueryScreen';
export { QuerySectionListScreen } from './QuerySectionListScreen';
export { QueryStaleNote } from './QueryStaleNote';
