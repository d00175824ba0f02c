import type * as en from '../en';

export const onboarding: typeof en.onboarding = {
  welcome: 'दिनबही में स्वागत है',
  accessClosed: 'आपका खाता बंद है',
  accessEnded: '{{businessName}} ने आपका खाता बंद कर दिया है। गलती से हुआ हो तो मालिक से बात करें।',
  ownBusiness: 'मेरा अपना बिज़नेस है',
  ownBusinessDetail: 'QR कोड प्रिंट करें, स्टाफ़ जोड़ें और सैलरी का हिसाब रखें।',
  invited: 'मुझे इनवाइट मिला है',
  invitedDetail: 'मालिक का भेजा इनवाइट कोड डालें।',
  yourBusiness: 'आपका बिज़नेस',
  yourBusinessDetail: 'इसके बाद आउटलेट और स्टाफ़ जोड़ें',
  businessName: 'बिज़नेस का नाम',
  payCycleDay: 'सैलरी का महीना किस तारीख से शुरू हो',
  payCycleDayHint: '1 रखने पर सैलरी पहली से आखिरी तारीख तक बनेगी। 7 रखने पर 7 से अगले महीने की 6 तक।',
  createBusiness: 'बिज़नेस बनाएँ',
  joinWorkplace: 'अपने काम से जुड़ें',
  inviteCode: 'इनवाइट कोड',
  inviteCodeHint: 'मालिक के मैसेज में लिखे 6 अक्षर और अंक।',
  join: 'जुड़ें',
};
