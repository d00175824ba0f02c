import type { ReportKind } from '@dinbahi/domain/reports';

import type { Appearance } from '../../theme';

export const REPORT_APPEARANCE: Record<ReportKind, Appearance> = {
  'daily-attendance': { icon: 'userCheck', tone: 'success' },
  'muster-roll': { icon: 'calendarCheck', tone: 'success' },
  'late-arrivals': { icon: 'clock', tone: 'warning' },
  overtime: { icon: 'timer', tone: 'primary' },
  movement: { icon: 'trail', tone: 'info' },
  'wage-register': { icon: 'wallet', tone: 'primary' },
};
