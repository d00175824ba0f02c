export const accountDeletion = {
  title: 'Delete account',
  deleted: 'What is deleted',
  account: 'Your Dinbahi account',
  accountDetail: 'You are signed out on every phone.',
  kept: 'What your employer keeps',
  keptByOthers: 'If you also work for someone, they keep',
  wages: 'Your attendance and wage records',
  wagesDetail: 'You can no longer see them here. Save your payslips first.',
  staffRecord: 'Your name, contact details and documents',
  staffRecordDetail: 'Your job, pay due and advances do not change.',
  businessWarning: '{{businessName}} is deleted too',
  businessWarningDetail:
    'With it go the attendance, payslips, advances and documents of all its staff.',
  confirmationName: 'Type {{businessName}} to confirm',
  submit: 'Delete my account',
  confirmTitle: 'Delete your account?',
  confirmMessage: 'This cannot be undone.',
  unsent_one:
    '{{count}} scan or request on this phone is not sent yet. It will be lost, and you may lose pay.',
  unsent_other:
    '{{count}} scans or requests on this phone are not sent yet. They will be lost, and you may lose pay.',
  done: 'Account deleted',
};
