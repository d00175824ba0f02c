export const notifications = {
  channelName: 'Messages and requests',
  signInRequested: { title: 'Sign-in request', body: '{{name}} needs a sign-in code.' },
  checkpointMoved: {
    title: 'QR code moved',
    body: '{{name}} moved {{checkpoint}} by {{distance}}.',
  },
  leaveRequested: '{{name}} asked for leave',
  leaveDecided: {
    approved: 'Your leave is approved',
    rejected: 'Your leave is rejected',
    cancelled: 'Your leave is cancelled',
  },
  correctionRequested: '{{name}} asked for a correction',
  correctionDecided: {
    approved: 'Your attendance is corrected',
    rejected: 'Your correction is rejected',
  },
  attendanceOn: 'Attendance on {{date}}',
  payslipSent: 'Your payslip is ready',
  selfieRequested: { title: 'Send a selfie now', body: 'Tap here to take it where you are.' },
  selfieMissed: { title: 'You missed a selfie request', body: 'Call your employer and tell them.' },
  selfieSubmitted: { title: '{{name}} sent a selfie', body: 'Tap to see the photo and the place.' },
  permission: {
    action: 'Turn on notifications',
    reason: 'Without them you can miss messages and requests.',
  },
};
