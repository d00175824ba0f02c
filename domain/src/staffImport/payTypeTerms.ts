import { PAY_TYPES, type PayType } from '../staff';
import { toMatchKey, toMatchKeys } from './toMatchKey';

export const PAY_TYPE_KEYS: Record<PayType, string[]> = {
  monthly: toMatchKeys(`monthly, month, per month, a month, pm, salaried, mahina,
    मासिक, महीना, महीने, महीने से, महीने की, महीने का, माह, प्रति माह`),
  daily: toMatchKeys(`daily, day, per day, a day, daily wage, daily wages, dihadi,
    दैनिक, दिहाड़ी, रोज़, रोज़ाना, रोज़ की, रोज़ का, दिन, प्रति दिन`),
  hourly: toMatchKeys(`hourly, hour, per hour, an hour, hr,
    घंटा, घंटे, घंटे से, घंटे की, घंटे का, प्रति घंटा`),
};

export function findPayType(text: string): PayType | undefined {
  const key = toMatchKey(text);

  return PAY_TYPES.find((payType) => PAY_TYPE_KEYS[payType].includes(key));
}
