export type OutletErrorCode = 'holiday_exists' | 'outlet_has_staff';
