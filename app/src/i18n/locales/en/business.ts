export const business = {
  title: 'Business settings',
  payCycleDayUnlocked: 'You can change this until you first finalise payroll.',
  payCycleDayLocked: 'Fixed, because payroll has been finalised',
  timeZone: 'Time zone',
  deletion: {
    action: 'Delete business',
    warning: 'This cannot be undone',
    warningDetail: 'Everything below is deleted for you and for your staff.',
    records: 'What is deleted',
    staff: 'Staff records and documents',
    attendance: 'Attendance and leave',
    pay: 'Payslips and advances',
    outlets: 'Outlets, QR codes and messages',
    confirmationName: 'Type the business name to confirm',
    confirm: 'Delete everything',
    done: 'Business deleted',
  },
  errors: {
    business_name_mismatch: 'That is not the name of this business. Type it again.',
    pay_cycle_day_locked: 'The salary month cannot change after payroll has been finalised.',
  },
};
