import { parsePhoneNumberFromString } from 'libphonenumber-js/mobile';

/** Formats an E.164 number as `+91 98765 43210`. */
export function formatPhone(phone: string): string {
  return parsePhoneNumberFromString(phone)?.formatInternational() ?? phone;
}
