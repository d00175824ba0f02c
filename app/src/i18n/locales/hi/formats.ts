import type * as en from '../en';

const HINDI_MONTH_NAMES = [
  'जनवरी',
  'फ़रवरी',
  'मार्च',
  'अप्रैल',
  'मई',
  'जून',
  'जुलाई',
  'अगस्त',
  'सितंबर',
  'अक्टूबर',
  'नवंबर',
  'दिसंबर',
];

export const formats: typeof en.formats = {
  months: HINDI_MONTH_NAMES,
  // Everyday Hindi does not abbreviate month names.
  shortMonths: HINDI_MONTH_NAMES,
  weekdays: ['रविवार', 'सोमवार', 'मंगलवार', 'बुधवार', 'गुरुवार', 'शुक्रवार', 'शनिवार'],
  shortWeekdays: ['रवि', 'सोम', 'मंगल', 'बुध', 'गुरु', 'शुक्र', 'शनि'],
  narrowWeekdays: ['र', 'सो', 'मं', 'बु', 'गु', 'शु', 'श'],
  today: 'आज',
  yesterday: 'कल',
  hours_one: '{{count}} घंटा',
  hours_other: '{{count}} घंटे',
  minutes: '{{minutes}} मिनट',
  justNow: 'अभी-अभी',
  minutesAgo: '{{count}} मिनट पहले',
  hoursAgo: '{{count}} घंटे पहले',
  daysAgo_one: '{{count}} दिन पहले',
  daysAgo_other: '{{count}} दिन पहले',
  metres: '{{distance}} मीटर',
  kilometres: '{{distance}} किमी',
};
