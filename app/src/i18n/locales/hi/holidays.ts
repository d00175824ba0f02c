import type * as en from '../en';

export const holidays: typeof en.holidays = {
  title: 'त्योहार की छुट्टियाँ',
  subtitle: 'इन दिनों किसी का नागा नहीं लगता',
  add: 'छुट्टी जोड़ें',
  save: 'छुट्टी सेव करें',
  name: 'छुट्टी का नाम',
  date: 'तारीख',
  outlet: 'कहाँ लागू होगी',
  previousYear: 'पिछला साल',
  nextYear: 'अगला साल',
  empty: {
    title: '{{year}} में कोई छुट्टी नहीं',
    message: 'जिन दिनों काम बंद रहता है, वे जोड़ें। महीने की सैलरी वालों को इनका पैसा मिलता है।',
  },
  removal: {
    action: '{{name}} हटाएँ',
    title: '{{name}} हटाएँ?',
    message: '{{date}} को छुट्टी नहीं रहेगी। इससे उस दिन की सैलरी बदल सकती है।',
    confirm: 'हटाएँ',
    done: 'छुट्टी हट गई',
  },
  errors: {
    holiday_exists: 'इस तारीख पर पहले से छुट्टी है। दूसरी तारीख चुनें।',
  },
};
