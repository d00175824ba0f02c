import type * as en from '../en';

export const accountDeletion: typeof en.accountDeletion = {
  title: 'खाता मिटाएँ',
  deleted: 'क्या मिटेगा',
  account: 'आपका दिनबही खाता',
  accountDetail: 'आप हर फ़ोन से साइन आउट हो जाएँगे।',
  kept: 'मालिक के पास क्या रहेगा',
  keptByOthers: 'कहीं नौकरी भी करते हैं, तो वहाँ यह रहेगा',
  wages: 'आपकी हाज़िरी और सैलरी का हिसाब',
  wagesDetail: 'आप इन्हें यहाँ नहीं देख पाएँगे। पहले सैलरी स्लिप सेव कर लें।',
  staffRecord: 'आपका नाम, नंबर, ई-मेल और कागज़',
  staffRecordDetail: 'आपकी नौकरी, बकाया सैलरी और एडवांस नहीं बदलेंगे।',
  businessWarning: '{{businessName}} भी मिट जाएगा',
  businessWarningDetail: 'उसके सारे स्टाफ़ की हाज़िरी, सैलरी स्लिप, एडवांस और कागज़ भी मिटेंगे।',
  confirmationName: 'पक्का करने के लिए {{businessName}} लिखें',
  submit: 'मेरा खाता मिटाएँ',
  confirmTitle: 'अपना खाता मिटाएँ?',
  confirmMessage: 'मिटाने के बाद यह वापस नहीं आएगा।',
  unsent_one: 'इस फ़ोन से {{count}} स्कैन या अर्ज़ी अभी नहीं गई है। वह मिट जाएगी, और सैलरी कट सकती है।',
  unsent_other: 'इस फ़ोन से {{count}} स्कैन या अर्ज़ियाँ अभी नहीं गई हैं। वे मिट जाएँगी, और सैलरी कट सकती है।',
  done: 'खाता मिट गया',
};
