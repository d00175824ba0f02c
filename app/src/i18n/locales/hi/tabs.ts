import type * as en from '../en';

export const tabs: typeof en.tabs = {
  Today: 'आज',
  Staff: 'स्टाफ़',
  Payroll: 'सैलरी',
  Messages: 'मैसेज',
  More: 'और',
  Home: 'होम',
  Leave: 'छुट्टी',
  Inbox: 'इनबॉक्स',
  Me: 'मैं',
};
