export const englishTexts = {
  language: 'en',
  otherLanguage: { code: 'hi', name: 'हिन्दी' },
  appName: 'Dinbahi',
  title: 'Privacy policy',
  summary:
    'Dinbahi keeps attendance, leave and pay records for the business where you work. It has no advertising and no analytics.',
  sections: [
    {
      title: 'What is stored',
      points: [
        'Your name, phone number, e-mail, pay rate, attendance, leave, advances and payslips.',
        'The time and place of each scan, with your phone’s model and a random number for this copy of the app.',
        'Selfies that you send, documents on your staff record, and messages from your employer.',
      ],
    },
    {
      title: 'Your location',
      points: [
        'The app reads your location when you scan or send a selfie.',
        'Field staff who agree also send it every 10 minutes from check-in to check-out, even when the app is closed. It never changes your pay.',
        'Your employer can ask for a selfie at any time. Nothing is sent until you take it and send it.',
      ],
    },
    {
      title: 'Who sees it',
      points: [
        'The owner of the business and the manager of your outlet. A manager cannot see your payslips.',
        'E-mails, including payslips, pass through our e-mail provider. Maps come from Google or Apple.',
        'Records are kept on our server. It stores sign-in codes only as hashes, and checks who is asking on every request.',
      ],
    },
    {
      title: 'How long it is kept',
      points: [
        'Field locations and selfies: 13 months.',
        'Notifications: 7 days, or as long as the selfie request that they announce.',
        'Documents: until the owner or manager deletes them.',
        'Other work records: until the owner deletes the business.',
      ],
    },
  ],
  deletion: {
    title: 'Delete your account',
    summary:
      'Your account is deleted at once and every phone is signed out. Your employer keeps your staff record, documents, attendance and pay history. Save your payslips first.',
    ownerTitle: 'If you own a business',
    owner:
      'Your businesses are deleted too, with every staff member’s records. The form asks you to type their names. To keep a copy, first use “Export all records” in the app.',
    phoneTitle: 'If you sign in only by phone number',
    phone:
      'In the app, open Me or More and tap “Delete account”. Without the app, ask your employer to tap “Remove access and invite again”, then “Deactivate”. Your account is then deleted within an hour.',
    emailTitle: 'If you sign in by e-mail',
  },
  form: {
    email: 'E-mail',
    getCode: 'Get code',
    code: '6-digit code from the e-mail',
    businessNames: 'Your businesses, one name on each line',
    warning: 'This cannot be undone.',
    submit: 'Delete my account',
    success: 'Done. Dinbahi has no account for this e-mail now.',
    errors: {
      invalid_input:
        'Check what you typed. The e-mail must be complete, and the code has 6 digits.',
      invalid_code: 'This code is wrong or has expired. Check it, or get a new one.',
      business_name_mismatch:
        'You own a business. Type the name of each one to delete it with all its records.',
      sign_in_locked: 'Too many wrong codes. Try again in 15 minutes.',
      rate_limited: 'Too many tries. Try again in 15 minutes.',
      unknown: 'That did not work. Check your internet and try again.',
    },
  },
  contact: {
    title: 'Questions',
    summary: 'Ask your employer to correct a work record. For anything else, write to us.',
  },
};

export type PrivacyTexts = typeof englishTexts;
