import type * as en from '../en';

export const today: typeof en.today = {
  title: 'आज',
  present: 'हाज़िर',
  decisions: 'आपका फ़ैसला चाहिए',
  leftAt: '{{time}} बजे गए',
  emptyGroup: 'आज इस लिस्ट में कोई नहीं',
  showEveryone: 'सबको दिखाएँ',
  switchBusiness: 'यह बिज़नेस खोलें',
  noCheckpoint: 'इस आउटलेट का QR कोड अभी नहीं बना',
  noCheckpointHint: 'हाज़िरी का पोस्टर बनाने के लिए दबाएँ।',
  groups: {
    present: 'जो आए',
    absent: 'नागा',
    late: 'लेट',
    onLeave: 'छुट्टी पर',
    notInYet: 'अभी नहीं आए',
    off: 'आज ऑफ़',
  },
};
