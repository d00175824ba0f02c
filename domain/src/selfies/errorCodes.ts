export type SelfieErrorCode = 'selfie_staff_not_active';
