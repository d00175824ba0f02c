export const today = {
  title: 'Today',
  present: 'present',
  decisions: 'Needs your decision',
  leftAt: 'Left at {{time}}',
  emptyGroup: 'Nobody in this list today',
  showEveryone: 'Show everyone',
  groups: {
    present: 'Check-ins',
    absent: 'Absent',
    late: 'Late',
    onLeave: 'On leave',
    notInYet: 'Not in yet',
    off: 'Day off',
  },
};
