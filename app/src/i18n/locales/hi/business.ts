import type * as en from '../en';

export const business: typeof en.business = {
  title: 'बिज़नेस की सेटिंग',
  payCycleDayUnlocked: 'पहली बार सैलरी फ़ाइनल करने तक इसे बदल सकते हैं।',
  payCycleDayLocked: 'सैलरी फ़ाइनल हो चुकी है, इसलिए यह नहीं बदलेगी',
  timeZone: 'टाइम ज़ोन',
  deletion: {
    action: 'बिज़नेस मिटाएँ',
    warning: 'मिटाने के बाद कुछ वापस नहीं आएगा',
    warningDetail: 'नीचे लिखी हर चीज़ आपके और आपके स्टाफ़ के लिए मिट जाएगी।',
    records: 'क्या-क्या मिटेगा',
    staff: 'स्टाफ़ के रिकॉर्ड और कागज़',
    attendance: 'हाज़िरी और छुट्टियाँ',
    pay: 'सैलरी स्लिप और एडवांस',
    outlets: 'आउटलेट, QR कोड और मैसेज',
    confirmationName: 'पक्का करने के लिए बिज़नेस का नाम लिखें',
    confirm: 'सब कुछ मिटाएँ',
    done: 'बिज़नेस मिट गया',
  },
  errors: {
    business_name_mismatch: 'यह इस बिज़नेस का नाम नहीं है। फिर से लिखें।',
    pay_cycle_day_locked: 'सैलरी फ़ाइनल होने के बाद महीने की तारीख नहीं बदल सकती।',
  },
};
