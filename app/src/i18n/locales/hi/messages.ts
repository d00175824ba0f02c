import type * as en from '../en';

export const messages: typeof en.messages = {
  message: 'मैसेज',
  write: 'मैसेज लिखें',
  everyone: 'सभी स्टाफ़',
  everyoneAt: '{{businessName}} के सभी स्टाफ़',
  audience: '{{audience}} के लिए',
  readCount: '{{recipientCount}} में से {{readCount}} ने पढ़ा',
  empty: {
    title: 'अभी कोई मैसेज नहीं',
    message: 'पूरे स्टाफ़ को एक साथ बताएँ, और देखें किसने पढ़ा।',
  },
  form: {
    title: 'नया मैसेज',
    outlet: 'किसे भेजना है',
    body: 'आपका मैसेज',
    placeholder: 'जैसे: कल दुकान 8 बजे खुलेगी।',
    length: '{{maxLength}} में से {{length}} अक्षर',
    sent: 'मैसेज भेज दिया',
  },
  recipients: {
    unread: 'नहीं पढ़ा ({{count}})',
    read: 'पढ़ लिया ({{count}})',
    allRead: 'सबने पढ़ लिया',
    noneRead: 'अभी किसी ने नहीं पढ़ा',
    statuses: {
      active: 'अभी खोला नहीं',
      invited: 'अभी ऐप पर नहीं हैं',
      inactive: 'अब यहाँ काम नहीं करते',
    },
    sendSms: '{{name}} को SMS से भेजें',
  },
  errors: {
    broadcast_has_no_recipients: 'मैसेज पाने वाला कोई नहीं है। पहले स्टाफ़ जोड़ें।',
  },
};
