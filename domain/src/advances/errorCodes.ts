export type AdvanceErrorCode = 'advance_has_entries';
