export type OutletErrorCode = 'holiday_exists' | 'outlet_has_staff' | 'outlet_has_draft_pay';
