import type { Role } from '@dinbahi/domain/staff';
import type { ParseKeys } from 'i18next';

import type { AppParamList } from '../../navigation';
import type { IconName } from '../../theme';

interface FeatureLink {
  /** A route that needs no parameters. */
  route: keyof AppParamList;
  icon: IconName;
  titleKey: ParseKeys;
  roles: Role[];
}

const OWNER: Role[] = ['owner'];
const MANAGER: Role[] = ['manager'];
const SUPERVISORS: Role[] = ['owner', 'manager'];
const EMPLOYEES: Role[] = ['manager', 'staff'];

/** In order of use: a manager opens this tab to scan twice a day. */
export const FEATURE_MENUS: { titleKey: ParseKeys; items: FeatureLink[] }[] = [
  {
    titleKey: 'account.myWork',
    items: [
      { route: 'ManagerHome', icon: 'scan', titleKey: 'home.menuTitle', roles: MANAGER },
      { route: 'ManagerInbox', icon: 'inbox', titleKey: 'tabs.Inbox', roles: MANAGER },
      {
        route: 'MyAttendance',
        icon: 'calendarCheck',
        titleKey: 'attendance.myTitle',
        roles: EMPLOYEES,
      },
      { route: 'MyLeave', icon: 'calendar', titleKey: 'leave.myTitle', roles: MANAGER },
      { route: 'Selfies', icon: 'camera', titleKey: 'selfies.myTitle', roles: EMPLOYEES },
    ],
  },
  {
    titleKey: 'account.team',
    items: [
      {
        route: 'LeaveRequests',
        icon: 'calendar',
        titleKey: 'leave.pending.title',
        roles: SUPERVISORS,
      },
      { route: 'FieldMap', icon: 'map', titleKey: 'locations.map.title', roles: SUPERVISORS },
      { route: 'Reports', icon: 'report', titleKey: 'reports.title', roles: SUPERVISORS },
      { route: 'AuditLog', icon: 'log', titleKey: 'audit.title', roles: OWNER },
    ],
  },
  {
    titleKey: 'account.setup',
    items: [
      { route: 'Outlets', icon: 'outlet', titleKey: 'outlets.title', roles: SUPERVISORS },
      { route: 'Checkpoints', icon: 'qrCode', titleKey: 'checkpoints.title', roles: SUPERVISORS },
      { route: 'Holidays', icon: 'holiday', titleKey: 'holidays.title', roles: SUPERVISORS },
      { route: 'LeaveTypes', icon: 'calendarEdit', titleKey: 'leave.types.title', roles: OWNER },
      { route: 'BusinessSettings', icon: 'settings', titleKey: 'business.title', roles: OWNER },
    ],
  },
  {
    titleKey: 'account.myRecords',
    items: [
      { route: 'MyPayslips', icon: 'payslip', titleKey: 'payslips.myTitle', roles: EMPLOYEES },
      { route: 'MyAdvances', icon: 'advance', titleKey: 'advances.myTitle', roles: EMPLOYEES },
      { route: 'MyDocuments', icon: 'document', titleKey: 'documents.myTitle', roles: EMPLOYEES },
    ],
  },
];
