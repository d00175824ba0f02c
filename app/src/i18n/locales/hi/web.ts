import type * as en from '../en';

export const web: typeof en.web = {
  title: 'QR पोस्टर प्रिंट करें',
  choose: 'चेकपॉइंट चुनें',
  print_one: '{{count}} पोस्टर प्रिंट करें',
  print_other: '{{count}} पोस्टर प्रिंट करें',
  printHint: 'हर पोस्टर एक A4 पन्ने का है। फ़ाइल चाहिए तो प्रिंट विंडो में Save as PDF चुनें।',
  noCheckpoints: {
    title: 'अभी कोई चेकपॉइंट नहीं',
    message: 'फ़ोन पर दिनबही ऐप में “और” खोलकर चेकपॉइंट जोड़ें, फिर यह पेज रिफ़्रेश करें।',
    refresh: 'रिफ़्रेश करें',
  },
  notOwner: {
    title: 'यह पेज बिज़नेस के मालिकों के लिए है',
    message: 'बिज़नेस बनाने या हाज़िरी लगाने के लिए फ़ोन पर दिनबही ऐप खोलें।',
  },
};
