import type * as en from '../en';

export const queue: typeof en.queue = {
  title: 'इस फ़ोन में सेव',
  pendingScans_one: '{{count}} स्कैन फ़ोन में सेव है, भेजना बाकी',
  pendingScans_other: '{{count}} स्कैन फ़ोन में सेव हैं, भेजना बाकी',
  pendingItems_one: '{{count}} एंट्री फ़ोन में सेव है, भेजना बाकी',
  pendingItems_other: '{{count}} एंट्री फ़ोन में सेव हैं, भेजना बाकी',
  rejectedScans_one: '{{count}} स्कैन नहीं माना गया। वजह देखें',
  rejectedScans_other: '{{count}} स्कैन नहीं माने गए। वजह देखें',
  rejectedItems_one: '{{count}} एंट्री नहीं मानी गई। वजह देखें',
  rejectedItems_other: '{{count}} एंट्री नहीं मानी गईं। वजह देखें',
  overdue: 'एक स्कैन एक दिन से नहीं गया है',
  overdueHint: 'अभी इंटरनेट चालू करें। 2 दिन बाद यह नहीं गिना जाएगा।',
  pending: 'भेजना बाकी',
  pendingHint: 'जो भेजना बाकी है, वह इंटरनेट आते ही अपने आप चला जाएगा।',
  rejected: 'नहीं माने गए',
  kinds: { punch: 'स्कैन', leaveRequest: 'छुट्टी की अर्ज़ी', selfie: 'सेल्फ़ी' },
  sendNow: 'अभी भेजें',
  sendFailed: 'अभी नहीं गया। सब कुछ इस फ़ोन में सेव है।',
  dismiss: '{{title}} हटाएँ',
  dismissAll: 'जो नहीं माने गए, सब हटाएँ',
  empty: 'सब भेज दिया गया',
  emptyHint: 'बिना इंटरनेट के किया काम भेजे जाने तक यहाँ रहता है।',
  signOutWarning_one:
    '{{count}} एंट्री अभी नहीं गई है। आपके फिर से साइन इन करने तक यह इसी फ़ोन में रहेगी। 2 दिन बाद स्कैन नहीं गिना जाता।',
  signOutWarning_other:
    '{{count}} एंट्री अभी नहीं गई हैं। आपके फिर से साइन इन करने तक ये इसी फ़ोन में रहेंगी। 2 दिन बाद स्कैन नहीं गिना जाता।',
};
