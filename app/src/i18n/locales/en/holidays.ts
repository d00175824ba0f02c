export const holidays = {
  title: 'Holidays',
  subtitle: 'Days when nobody is marked absent',
  add: 'Add holiday',
  save: 'Save holiday',
  name: 'Holiday name',
  date: 'Date',
  outlet: 'Applies to',
  previousYear: 'Previous year',
  nextYear: 'Next year',
  empty: {
    title: 'No holidays in {{year}}',
    message: 'Add the days when you are closed. Monthly staff are paid for them.',
  },
  removal: {
    action: 'Remove {{name}}',
    title: 'Remove {{name}}?',
    message: '{{date}} will no longer be a holiday. This can change pay for that day.',
    confirm: 'Remove',
    done: 'Holiday removed',
  },
  errors: {
    holiday_exists: 'This date is already a holiday. Choose another.',
  },
};
