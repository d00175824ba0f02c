import type { Role } from '@dinbahi/domain/staff';
import type { ParseKeys } from 'i18next';

import type { AppParamList } from '../../navigation';
import type { IconName } from '../../theme';

interface MenuItem {
  /** A route that needs no parameters. */
  route: keyof AppParamList;
  icon: IconName;
  titleKey: ParseKeys;
  roles: Role[];
}

const BUSINESS_ITEMS: MenuItem[] = [
  { route: 'Reports', icon: 'report', titleKey: 'reports.title', roles: ['owner', 'manager'] },
  { route: 'FieldMap', icon: 'map', titleKey: 'locations.map.title', roles: ['owner', 'manager'] },
  { route: 'Outlets', icon: 'outlet', titleKey: 'outlets.title', roles: ['owner', 'manager'] },
  {
    route: 'Checkpoints',
    icon: 'qrCode',
    titleKey: 'checkpoints.title',
    roles: ['owner', 'manager'],
  },
  { route: 'Holidays', icon: 'holiday', titleKey: 'holidays.title', roles: ['owner', 'manager'] },
  {
    route: 'LeaveRequests',
    icon: 'calendar',
    titleKey: 'leave.pending.title',
    roles: ['owner', 'manager'],
  },
  { route: 'LeaveTypes', icon: 'calendarEdit', titleKey: 'leave.types.title', roles: ['owner'] },
  { route: 'AuditLog', icon: 'log', titleKey: 'audit.title', roles: ['owner'] },
  { route: 'BusinessSettings', icon: 'settings', titleKey: 'business.title', roles: ['owner'] },
];

const OWN_WORK_ITEMS: MenuItem[] = [
  { route: 'ManagerHome', icon: 'scan', titleKey: 'home.menuTitle', roles: ['manager'] },
  { route: 'ManagerInbox', icon: 'inbox', titleKey: 'tabs.Inbox', roles: ['manager'] },
  {
    route: 'MyAttendance',
    icon: 'calendarCheck',
    titleKey: 'attendance.myTitle',
    roles: ['manager', 'staff'],
  },
  { route: 'MyLeave', icon: 'calendar', titleKey: 'leave.myTitle', roles: ['manager'] },
  {
    route: 'MyPayslips',
    icon: 'payslip',
    titleKey: 'payslips.myTitle',
    roles: ['manager', 'staff'],
  },
  {
    route: 'MyAdvances',
    icon: 'advance',
    titleKey: 'advances.myTitle',
    roles: ['manager', 'staff'],
  },
  { route: 'Selfies', icon: 'camera', titleKey: 'selfies.myTitle', roles: ['manager', 'staff'] },
  {
    route: 'MyDocuments',
    icon: 'document',
    titleKey: 'documents.myTitle',
    roles: ['manager', 'staff'],
  },
];

export const MENU_SECTIONS: { titleKey: ParseKeys; items: MenuItem[] }[] = [
  { titleKey: 'account.manage', items: BUSINESS_ITEMS },
  { titleKey: 'account.myWork', items: OWN_WORK_ITEMS },
];
