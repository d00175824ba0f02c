import { REPORT_TEXTS } from '@dinbahi/domain/reports';

import type * as en from '../en';

export const reports: typeof en.reports = {
  ...REPORT_TEXTS.hi,
  title: 'रिपोर्ट',
  descriptions: {
    'daily-attendance': 'कौन आया, कब आया और कब गया',
    'muster-roll': 'सबकी हर दिन की हाज़िरी',
    'late-arrivals': 'कौन लेट आया और कितना',
    overtime: 'शिफ़्ट से ज़्यादा किया गया काम',
    movement: 'फ़ील्ड स्टाफ़ कितना चला, कितनी बार रुका',
    'wage-register': 'सबकी सैलरी और कटौती',
  },
  emptyMessage: 'तीर दबाकर दूसरी तारीखें देखें।',
  timeCount_one: '{{count}} बार',
  timeCount_other: '{{count}} बार',
  stopCount_one: '{{count}} स्टॉप',
  stopCount_other: '{{count}} स्टॉप',
  draftNote: 'सैलरी फ़ाइनल होने तक कच्चा हिसाब बदल सकता है।',
  openAttendance: 'हाज़िरी खोलें',
  share: { pdf: 'PDF भेजें', csv: 'CSV भेजें' },
  period: {
    modes: { month: 'महीने की', week: 'हफ़्ते की', custom: 'तारीखें चुनें' },
    previous: 'पिछली तारीखें',
    next: 'अगली तारीखें',
    from: 'पहला दिन',
    to: 'आखिरी दिन',
    limit: 'ज़्यादा से ज़्यादा {{count}} दिन',
    show: 'रिपोर्ट देखें',
  },
  chart: {
    title: 'हर दिन का हिसाब',
    presentTitle: 'हर दिन कितने लोग आए',
    peak: 'सबसे ज़्यादा: {{date}} को {{value}}',
  },
  weekly: {
    title: 'ई-मेल से',
    label: 'हफ़्ते की रिपोर्ट',
    hint: 'हर सोमवार सुबह, {{email}} पर',
    language: 'ई-मेल की भाषा',
  },
  errors: {
    report_email_missing: 'आपके रिकॉर्ड में ई-मेल नहीं है। मालिक से जुड़वाएँ।',
    report_too_long_for_pdf: 'PDF में 2,000 लोग तक आते हैं। एक आउटलेट चुनें, या CSV भेजें।',
  },
};
