import type * as en from '../en';

export const notifications: typeof en.notifications = {
  channelName: 'मैसेज और अर्ज़ियाँ',
  signInRequested: { title: 'साइन-इन कोड की माँग', body: '{{name}} को साइन-इन कोड चाहिए।' },
  checkpointMoved: {
    title: 'QR कोड की जगह बदली',
    body: '{{name}} ने {{checkpoint}} को {{distance}} दूर लगाया।',
  },
  leaveRequested: '{{name}} ने छुट्टी माँगी है',
  leaveDecided: {
    approved: 'आपकी छुट्टी मंज़ूर हो गई',
    rejected: 'आपकी छुट्टी नामंज़ूर हो गई',
    cancelled: 'आपकी छुट्टी रद्द हो गई',
  },
  correctionRequested: '{{name}} ने हाज़िरी की अर्ज़ी भेजी है',
  correctionDecided: {
    approved: 'आपकी हाज़िरी सुधार दी गई',
    rejected: 'हाज़िरी की अर्ज़ी नामंज़ूर हो गई',
  },
  attendanceOn: '{{date}} की हाज़िरी',
  payslipSent: 'आपकी सैलरी स्लिप आ गई',
  selfieRequested: { title: 'अभी सेल्फ़ी भेजें', body: 'जहाँ हैं, वहीं से लेने के लिए यहाँ दबाएँ।' },
  selfieMissed: { title: 'सेल्फ़ी भेजने का समय निकल गया', body: 'मालिक को फ़ोन करके बता दें।' },
  selfieSubmitted: { title: '{{name}} ने सेल्फ़ी भेजी', body: 'फ़ोटो और जगह देखने के लिए दबाएँ।' },
  permission: {
    action: 'नोटिफ़िकेशन चालू करें',
    reason: 'इनके बिना ज़रूरी मैसेज छूट सकते हैं।',
  },
};
