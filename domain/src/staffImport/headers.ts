import { PAY_TYPES, type PayType } from '../staff';
import type { Language } from '../text';
import { PAY_TYPE_KEYS } from './payTypeTerms';
import type { ImportColumn } from './responses';
import { toMatchKey, toMatchKeys } from './toMatchKey';

export const TEMPLATE_HEADERS: Record<Language, string[]> = {
  en: [
    'Name',
    'Phone',
    'Salary',
    'Pay type (monthly/daily/hourly)',
    'Overtime per hour',
    'Joining date (DD/MM/YYYY)',
    'Outlet',
    'Field staff (yes/no)',
    'E-mail',
  ],
  hi: [
    'नाम',
    'मोबाइल नंबर',
    'सैलरी',
    'सैलरी का हिसाब (महीना/दिहाड़ी/घंटा)',
    'एक घंटे का ओवरटाइम',
    'काम शुरू करने की तारीख़ (DD/MM/YYYY)',
    'आउटलेट',
    'फ़ील्ड स्टाफ़ (हाँ/नहीं)',
    'ई-मेल',
  ],
};

type HeaderMapping = Pick<ImportColumn, 'field' | 'payType'>;

const RATE_KEYS = toMatchKeys(`salary, gross salary, pay, pay rate, rate, wage, wages, wage rate,
  pagar, vetan, सैलरी, वेतन, पगार, तनख़्वाह, तनख़ा, मज़दूरी, दर, रेट`);

const PAY_DATE_KEYS = toMatchKeys('pay day, pay month, salary month');

/** Lists headers such as `Daily wage` and `Wage per day`. */
function listRateKeys(payType: PayType): string[] {
  return PAY_TYPE_KEYS[payType]
    .flatMap((period) => RATE_KEYS.flatMap((rate) => [period + rate, rate + period]))
    .filter((key) => !PAY_DATE_KEYS.includes(key));
}

// `Overtime`, `Date` and `Net pay` are absent on purpose: a wage register means other things by them.
const HEADER_SYNONYMS: (HeaderMapping & { keys: string[] })[] = [
  {
    field: 'name',
    keys: toMatchKeys(`name, names, full name, first name, staff name, employee name, employee,
      worker, naam, नाम, पूरा नाम, कर्मचारी`),
  },
  { field: 'lastName', keys: toMatchKeys('last name, surname, उपनाम, सरनेम') },
  {
    field: 'phone',
    keys: toMatchKeys(`phone, phone number, ph, mobile, mobile number, mobile phone, mob, cell,
      cell phone, contact, telephone, tel, whatsapp, फ़ोन, मोबाइल, मोबाईल, मो, संपर्क`),
  },
  { field: 'email', keys: toMatchKeys('email, email id, email address, mail, mail id, ईमेल') },
  {
    field: 'payType',
    keys: toMatchKeys(`pay type, salary type, wage type, rate type, pay basis, pay frequency,
      pay type monthly daily hourly, सैलरी का हिसाब, सैलरी का हिसाब महीना दिहाड़ी घंटा,
      वेतन प्रकार, सैलरी प्रकार`),
  },
  { field: 'ratePaise', keys: RATE_KEYS },
  { field: 'ratePaise', payType: 'daily', keys: toMatchKeys('dihadi, दिहाड़ी') },
  ...PAY_TYPES.map((payType) => ({
    field: 'ratePaise' as const,
    payType,
    keys: listRateKeys(payType),
  })),
  {
    field: 'otRatePerHourPaise',
    keys: toMatchKeys(`overtime rate, overtime per hour, overtime rate per hour,
      overtime pay per hour, ot rate, ot per hour, ot rate per hour, ot rate/hr,
      एक घंटे का ओवरटाइम, ओवरटाइम दर, ओवरटाइम रेट, ओवरटाइम प्रति घंटा`),
  },
  {
    field: 'joinDate',
    keys: toMatchKeys(`joining date, join date, date of joining, date joining, date joined, doj,
      joining, joined, joined on, start date, hire date, काम शुरू करने तारीख़, शुरू तारीख़,
      जॉइनिंग डेट, जॉइनिंग तारीख़, जॉइनिंग तिथि, ज्वाइनिंग तारीख़, नियुक्ति तिथि`),
  },
  {
    field: 'outletId',
    keys: toMatchKeys(`outlet, outlet name, branch, branch name, shop, store, site,
      आउटलेट, शाखा, ब्रांच, दुकान`),
  },
  { field: 'isField', keys: toMatchKeys('field, is field, field staff, फ़ील्ड') },
];

/** Words that do not change a header's meaning, unlike `annual` or `father`. */
const STOP_WORDS = toMatchKeys(`staff, employee, emp, worker, s, of, the, in, no, number, amount,
  rs, inr, rupees, optional, required, yes, y, n, dd, mm, yy, yyyy,
  कर्मचारी, स्टाफ़, का, की, में, नंबर, नम्बर, नं, रु, रुपये, हाँ, नहीं`);

// `Salary/month` is a rate, and `Salary month` is not.
const UNIT_SLASH = /\/(?= ?(month|day|hour)\b)/i;

const MAPPINGS_BY_KEY = new Map(
  HEADER_SYNONYMS.flatMap(({ keys, ...mapping }) => keys.map((key) => [key, mapping])),
);

export function parseHeader(header: string): HeaderMapping {
  const words = header
    .replace(UNIT_SLASH, ' per ')
    .split(/[^\p{L}\p{M}\p{N}]+/u)
    .map(toMatchKey);
  const significantWords = words.filter((word) => !STOP_WORDS.includes(word));
  const mapping =
    MAPPINGS_BY_KEY.get(words.join('')) ?? MAPPINGS_BY_KEY.get(significantWords.join(''));

  return mapping ?? { field: null };
}

/** Returns true for `Joined (MM/DD/YYYY)`. */
export function hasMonthFirstHint(header: string): boolean {
  return toMatchKey(header).includes('mmddyy');
}
