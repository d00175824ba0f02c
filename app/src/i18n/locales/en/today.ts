export const today = {
  title: 'Today',
  present: 'present',
  decisions: 'Needs your decision',
  leftAt: 'Left at {{time}}',
  emptyGroup: 'Nobody in this list today',
  showEveryone: 'Show everyone',
  switchBusiness: 'Switch to this business',
  noCheckpoint: 'This outlet has no QR code yet',
  noCheckpointHint: 'Tap to make the poster that staff scan.',
  groups: {
    present: 'Check-ins',
    absent: 'Absent',
    late: 'Late',
    onLeave: 'On leave',
    notInYet: 'Not in yet',
    off: 'Day off',
  },
};
