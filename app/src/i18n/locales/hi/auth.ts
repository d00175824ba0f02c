import type * as en from '../en';

export const auth: typeof en.auth = {
  tagline: 'हाज़िरी, छुट्टी और सैलरी',
  greetings: {
    morning: 'सुप्रभात',
    afternoon: 'नमस्ते',
    evening: 'नमस्ते',
  },
  signInPrompt: '6 अंकों के कोड से साइन इन करें।',
  phoneOrEmail: 'मोबाइल नंबर या ई-मेल',
  getCode: 'कोड मँगाएँ',
  joinByQr: 'QR से जुड़ें',
  joinByQrDetail: 'मालिक के फ़ोन पर दिख रहा कोड स्कैन करें',
  enterCode: 'कोड डालें',
  code: '6 अंकों का कोड',
  signIn: 'साइन इन करें',
  email: {
    message: 'हमने आपके ई-मेल पर कोड भेजा है',
    detail: 'यह {{minutes}} मिनट तक चलेगा। स्पैम फ़ोल्डर भी देख लें।',
    resend: 'नया कोड भेजें',
    resent: 'नया कोड भेज दिया',
  },
  sms: {
    message: 'कोड आपके मालिक SMS से भेजेंगे',
    detail: 'उनसे कहें कि दिनबही खोलकर "कोड भेजें" दबाएँ। कोड {{minutes}} मिनट तक चलेगा।',
    resend: 'फिर से माँगें',
    resent: 'कोड फिर से माँग लिया',
  },
  resendCountdown: '{{label}} ({{seconds}} सेकंड)',
  ownerUsesEmail: 'आप मालिक हैं? ई-मेल डालें',
  ownerUsesEmailDetail: 'मालिक का कोड ई-मेल पर आता है, SMS पर नहीं।',
  errors: {
    invalid_code: 'यह कोड गलत या पुराना है। दोबारा देखें या नया कोड मँगाएँ।',
    sign_in_locked: 'कई बार गलत कोड डाला गया। 15 मिनट बाद फिर कोशिश करें।',
    staff_deactivated: 'मालिक ने आपका खाता बंद किया है। उनसे दोबारा चालू करने को कहें।',
    full_session_required: 'इसके लिए अपने ई-मेल से साइन इन करें।',
    staff_has_no_phone: 'पहले इनका मोबाइल नंबर जोड़ें।',
    mail_unavailable: 'ई-मेल नहीं जा पाया। पता जाँचें या कुछ मिनट बाद फिर कोशिश करें।',
  },
};
