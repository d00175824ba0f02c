import { parseRupees } from '../money';
import type { PayType } from '../staff';
import { toLatinDigits } from '../text';
import type { RowIssueCode } from './errorCodes';
import { findPayType } from './payTypeTerms';
import { toMatchKey, toMatchKeys } from './toMatchKey';

export type CellResult<Value> = { value: Value } | { issueCode: RowIssueCode };

interface Rate {
  amountPaise: number;
  payType?: PayType;
}

const SCIENTIFIC_NOTATION = /^\d([.,]\d+)?e[-+]?\d+$/i;
const PHONE_CHARACTERS = /^[\d +().‐-―-]+$/;
const TWO_PHONES_DIGIT_COUNT = 20;

// `15.000` and `150,50`, where the separator may mark either thousands or decimals.
const AMBIGUOUS_SEPARATOR = /^\D*\d{1,3}(\.\d{3})+(\D|$)|\d,\d{1,2}\D*$/;
// `15.000,50`, `15 000,50` and `15000,50`, where the comma cannot separate thousands.
const DECIMAL_COMMA_AMOUNT = /^(\D*\d{1,3}(?:[. ]?\d{3})+),(\d{2}\D*)$/;
const AMOUNT_WITH_UNIT = /^(.*\d)(\D+)$/;

const TRUE_KEYS = toMatchKeys('yes, y, true, 1, haan, हाँ, हा');
const FALSE_KEYS = toMatchKeys('no, n, false, 0, nahi, नहीं, नही, ना');

export function parseNameCell(text: string): CellResult<string> {
  return /\p{L}/u.test(text) ? { value: text } : { issueCode: 'invalid_name' };
}

/** Returns the text for `phoneSchema`, which alone would pick one number out of any other text. */
export function parsePhoneCell(text: string): CellResult<string> {
  // A number cell that is formatted with decimals is saved as `9876543210.00`.
  const phone = toLatinDigits(text).replace(/^(\d{10,})\.0+$/, '$1');

  if (SCIENTIFIC_NOTATION.test(phone)) return { issueCode: 'scientific_notation' };
  if (phone.replace(/\D/g, '').length >= TWO_PHONES_DIGIT_COUNT) {
    return { issueCode: 'multiple_phones' };
  }
  return PHONE_CHARACTERS.test(phone) ? { value: phone } : { issueCode: 'invalid_phone' };
}

function toDecimalPoint(text: string): string {
  const [, rupees, decimals] = DECIMAL_COMMA_AMOUNT.exec(text) ?? [];

  return rupees ? `${rupees.replaceAll('.', '')}.${decimals}` : text;
}

/** Returns paise. */
export function parseAmountCell(text: string): CellResult<number> {
  const amountPaise = parseRupees(toDecimalPoint(text));
  if (amountPaise !== null) return { value: amountPaise };
  if (SCIENTIFIC_NOTATION.test(text)) return { issueCode: 'scientific_notation' };

  const isAmbiguous = AMBIGUOUS_SEPARATOR.test(toLatinDigits(text));
  return { issueCode: isAmbiguous ? 'ambiguous_amount' : 'invalid_amount' };
}

/** Parses an amount that may state its period, as in `₹500/day`. */
export function parseRateCell(text: string): CellResult<Rate> {
  const [, amountText = '', unit = ''] = AMOUNT_WITH_UNIT.exec(toLatinDigits(text)) ?? [];
  const payType = findPayType(unit);
  const amount = parseAmountCell(payType ? amountText : text);

  return 'value' in amount ? { value: { amountPaise: amount.value, payType } } : amount;
}

export function parsePayTypeCell(text: string): CellResult<PayType> {
  const payType = findPayType(text);

  return payType ? { value: payType } : { issueCode: 'invalid_pay_type' };
}

export function parseBooleanCell(text: string): CellResult<boolean> {
  const key = toMatchKey(text);
  if (TRUE_KEYS.includes(key)) return { value: true };

  return FALSE_KEYS.includes(key) ? { value: false } : { issueCode: 'invalid_boolean' };
}

/** Returns the outlet's id. `outletsByKey` is keyed by the match key of each name. */
export function parseOutletCell(
  text: string,
  outletsByKey: ReadonlyMap<string, { id: string }[]>,
): CellResult<string> {
  const [outlet, secondOutlet] = outletsByKey.get(toMatchKey(text)) ?? [];
  if (!outlet) return { issueCode: 'unknown_outlet' };

  return secondOutlet ? { issueCode: 'ambiguous_outlet' } : { value: outlet.id };
}
