import type * as en from '../en';

export const advances: typeof en.advances = {
  myTitle: 'मेरा एडवांस',
  balance: 'एडवांस चुकाना बाकी',
  record: 'एडवांस लिखें',
  recorded: 'एडवांस लिख लिया',
  amount: 'कितना दिया',
  date: 'तारीख',
  recoverPerMonth: 'हर महीने सैलरी से कटौती',
  recoverPerMonthHint: 'एक बार में काटना हो तो पूरी रकम लिखें।',
  note: 'नोट',
  given: 'एडवांस दिया',
  perMonth: 'हर महीने {{amount}} कटेंगे',
  left: 'चुकाना बाकी',
  settled: 'पूरा चुक गया',
  voided: 'रद्द',
  recovery: 'सैलरी से कटा',
  repayment: 'नकद लौटाया',
  empty: {
    title: 'कोई एडवांस नहीं',
    message: 'सैलरी से पहले दिया गया पैसा और उसका बाकी हिसाब यहाँ दिखेगा।',
  },
  repay: {
    action: 'नकद वापसी',
    amount: 'कितना लौटाया',
    hint: '{{balance}} तक।',
    done: 'वापसी लिख ली',
    remove: 'हटाएँ',
    removeHint: 'हटाने के लिए दबाएँ',
    removeTitle: 'यह वापसी हटाएँ?',
    removeMessage: '{{amount}} फिर से बाकी रकम में जुड़ जाएँगे।',
  },
  void: {
    action: 'एडवांस रद्द करें',
    title: '{{amount}} का यह एडवांस रद्द करें?',
    message: 'गलती से लिखा हो, तभी रद्द करें। इसके लिए सैलरी से कुछ नहीं कटेगा।',
    confirm: 'हाँ, रद्द करें',
    keep: 'रहने दें',
  },
  errors: {
    advance_has_entries: 'इस एडवांस का कुछ हिस्सा चुक गया है, इसलिए यह रद्द नहीं हो सकता।',
  },
};
