import type * as en from '../en';

export const today: typeof en.today = {
  title: 'आज',
  present: 'हाज़िर',
  decisions: 'आपका फ़ैसला चाहिए',
  leftAt: '{{time}} बजे गए',
  emptyGroup: 'आज इस लिस्ट में कोई नहीं',
  showEveryone: 'सबको दिखाएँ',
  groups: {
    present: 'जो आए',
    absent: 'गैरहाज़िर',
    late: 'लेट',
    onLeave: 'छुट्टी पर',
    notInYet: 'अभी नहीं आए',
    off: 'आज ऑफ़',
  },
};
