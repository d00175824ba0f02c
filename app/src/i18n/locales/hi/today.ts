import type * as en from '../en';

export const today: typeof en.today = {
  title: 'आज',
  present: 'हाज़िर',
  decisions: 'आपका फ़ैसला चाहिए',
  checkIns: 'जो आए',
  leftAt: '{{time}} बजे गए',
  signInRequests_one: '{{count}} व्यक्ति को साइन-इन कोड चाहिए',
  signInRequests_other: '{{count}} लोगों को साइन-इन कोड चाहिए',
};
