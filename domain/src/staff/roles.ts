export type Role = 'owner' | 'manager' | 'staff';

export type StaffStatus = 'invited' | 'active' | 'inactive';
