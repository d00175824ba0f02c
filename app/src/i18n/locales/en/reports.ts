import { REPORT_TEXTS, type ReportErrorCode, type ReportKind } from '@dinbahi/domain/reports';

export const reports = {
  ...REPORT_TEXTS.en,
  title: 'Reports',
  descriptions: {
    'daily-attendance': 'Who came, with in and out times',
    'muster-roll': 'Everyone’s attendance, day by day',
    'late-arrivals': 'Who came late, and by how much',
    overtime: 'Time worked beyond the shift',
    movement: 'Distance and stops of field staff',
    'wage-register': 'Pay and cuts, from payroll',
  } satisfies Record<ReportKind, string>,
  emptyMessage: 'Use the arrows to see other dates.',
  timeCount_one: '{{count}} time',
  timeCount_other: '{{count}} times',
  stopCount_one: '{{count}} stop',
  stopCount_other: '{{count}} stops',
  draftNote: 'Draft amounts can change until payroll is finalised.',
  openAttendance: 'Open attendance',
  share: { pdf: 'Share PDF', csv: 'Share CSV' },
  period: {
    modes: { month: 'By month', week: 'By week', custom: 'Choose dates' },
    previous: 'Earlier dates',
    next: 'Later dates',
    from: 'First day',
    to: 'Last day',
    limit: 'Up to {{count}} days',
    show: 'Show report',
  },
  chart: {
    title: 'Day by day',
    presentTitle: 'People present each day',
    peak: 'Highest: {{value}} on {{date}}',
  },
  weekly: {
    title: 'By e-mail',
    label: 'Weekly report',
    hint: 'Every Monday morning, to {{email}}',
    language: 'Language of the e-mail',
  },
  errors: {
    report_email_missing: 'There is no e-mail address on your record. Ask the owner to add one.',
    report_too_long_for_pdf: 'A PDF holds up to 2,000 people. Choose one outlet, or share the CSV.',
  } satisfies Record<ReportErrorCode, string>,
};
