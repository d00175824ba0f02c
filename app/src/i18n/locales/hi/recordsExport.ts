import type * as en from '../en';

export const recordsExport: typeof en.recordsExport = {
  title: 'सारे रिकॉर्ड डाउनलोड करें',
  detail: 'एक ZIP फ़ाइल में Excel की शीट, कागज़ और सेल्फ़ी',
  preparing: 'फ़ाइल बन रही है। ऐप खुला रखें। बड़े बिज़नेस में कुछ मिनट लगते हैं।',
  ready: 'फ़ाइल तैयार है',
  privacy: 'इसमें स्टाफ़ की सैलरी और पहचान के कागज़ हैं। सिर्फ़ भरोसे के लोगों को भेजें।',
  errors: {
    export_in_progress: 'एक और डाउनलोड चल रहा है। कुछ मिनट बाद कोशिश करें।',
  },
};
