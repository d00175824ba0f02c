import type * as en from '../en';

export const home: typeof en.home = {
  greeting: 'नमस्ते, {{name}}',
  scan: 'स्कैन करें',
  menuTitle: 'अपनी हाज़िरी लगाएँ',
  scanIn: 'आते समय स्कैन करें',
  scanOut: 'जाते समय स्कैन करें',
  notCheckedIn: 'अभी हाज़िरी नहीं लगी',
  dayOff: 'आज आपका ऑफ़ है',
  onLeave: 'आज आप छुट्टी पर हैं',
  checkedInAt: 'आप {{time}} बजे आए',
  checkedOutAt: 'आप {{time}} बजे गए',
  allowCamera: 'कैमरे की इजाज़त दें',
  allowCameraHint: 'सेटिंग खोलने के लिए दबाएँ',
  today: 'आज',
  ofHours_one: '{{count}} घंटे में से',
  ofHours_other: '{{count}} घंटे में से',
  ofDuration: '{{duration}} में से',
  todaysScans: 'आज के स्कैन',
  notSent: 'भेजना बाकी',
  noScans: 'काम की जगह पर लगा कोड स्कैन करें',
  noScansHint: 'एक बार आते समय, और एक बार जाते समय।',
};
