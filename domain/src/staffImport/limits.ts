export const MAX_IMPORT_ROWS = 5000;
export const MAX_IMPORT_BYTES = 5 * 1024 * 1024;
export const MAX_IMPORT_COLUMNS = 200;

/** Rows with any text, which include titles, totals and rows that hold only a serial number. */
export const MAX_SHEET_ROWS = 2 * MAX_IMPORT_ROWS;

/** The header is among this many first rows with any text. */
export const HEADER_SEARCH_ROWS = 30;
