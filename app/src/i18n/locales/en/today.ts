export const today = {
  title: 'Today',
  present: 'present',
  decisions: 'Needs your decision',
  checkIns: 'Check-ins',
  leftAt: 'Left at {{time}}',
  signInRequests_one: '{{count}} person needs a sign-in code',
  signInRequests_other: '{{count}} people need a sign-in code',
};
