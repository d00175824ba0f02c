import type { StaffDetail } from '@dinbahi/domain/staff';
import type { ParseKeys } from 'i18next';
import type { ReactElement } from 'react';

import { AdvanceLedger } from '../../advances/AdvanceLedger';
import type { CalendarState } from '../../attendance/useAttendanceCalendar';
import { StaffAttendanceTab } from '../../corrections/StaffAttendanceTab';
import { DocumentList } from '../../documents/DocumentList';
import { StaffLeaveTab } from '../../leave/StaffLeaveTab';

interface StaffTab {
  name: string;
  labelKey: ParseKeys;
  renderContent(staff: StaffDetail, calendar: CalendarState): ReactElement;
}

/** In display order. The content is rendered inside the screen's scroll view. */
export const STAFF_TABS: StaffTab[] = [
  {
    name: 'attendance',
    labelKey: 'staff.detail.attendance',
    renderContent: (staff, calendar) => <StaffAttendanceTab staff={staff} calendar={calendar} />,
  },
  {
    name: 'leave',
    labelKey: 'leave.title',
    renderContent: (staff) => <StaffLeaveTab staff={staff} />,
  },
  {
    name: 'advances',
    labelKey: 'staff.detail.advances',
    renderContent: (staff) => <AdvanceLedger staffId={staff.id} />,
  },
  {
    name: 'documents',
    labelKey: 'documents.title',
    renderContent: (staff) => <DocumentList staffId={staff.id} staffName={staff.name} />,
  },
];
