import type * as en from '../en';

export const failures: typeof en.failures = {
  needsInternet: 'इसके लिए इंटरनेट चाहिए। इंटरनेट चालू करके फिर कोशिश करें।',
  timeout: 'इंटरनेट बहुत धीमा है। अच्छे नेटवर्क में फिर कोशिश करें।',
  foreignResponse: 'दिनबही से जुड़ नहीं पाए। वाई-फ़ाई लॉगिन माँगता हो तो लॉगिन करें, या मोबाइल डेटा चलाएँ।',
  crashTitle: 'कुछ गड़बड़ हो गई',
  crashMessage: 'इस फ़ोन में सेव स्कैन सुरक्षित हैं।',
};
