export const tabs = {
  Today: 'Today',
  Staff: 'Staff',
  Payroll: 'Payroll',
  Messages: 'Messages',
  More: 'More',
  Home: 'Home',
  Leave: 'Leave',
  Inbox: 'Inbox',
  Me: 'Me',
};
