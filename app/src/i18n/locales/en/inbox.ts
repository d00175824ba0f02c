export const inbox = {
  unread: 'New',
  payslip: 'Payslip',
  selfieRequest: {
    title: 'Send a selfie',
    sender: '{{name}} asked for it',
    deadline: 'By {{time}}',
  },
  listen: 'Listen',
  stopListening: 'Stop',
  empty: {
    title: 'Nothing here yet',
    message: 'Messages and payslips from your employer will come here.',
  },
};
