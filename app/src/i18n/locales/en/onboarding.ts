export const onboarding = {
  welcome: 'Welcome to Dinbahi',
  ownBusiness: 'I own a business',
  ownBusinessDetail: 'Print a QR code, add your staff and work out their pay.',
  invited: 'I was invited',
  invitedDetail: 'Enter the invite code that your employer sent you.',
  yourBusiness: 'Your business',
  yourBusinessDetail: 'Outlets and staff come next',
  businessName: 'Business name',
  payCycleDay: 'Salary month starts on day',
  payCycleDayHint:
    "With 1, salary is for the calendar month. With 7, it is for the 7th to the next month's 6th.",
  createBusiness: 'Create business',
  joinWorkplace: 'Join your workplace',
  inviteCode: 'Invite code',
  inviteCodeHint: 'The 6 letters and numbers in the message from your employer.',
  join: 'Join',
};
