import { PAISE_PER_RUPEE } from './paise';

// prettier-ignore
const UNITS = [
  '', 'One', 'Two', 'Three', 'Four', 'Five', 'Six', 'Seven', 'Eight', 'Nine', 'Ten', 'Eleven',
  'Twelve', 'Thirteen', 'Fourteen', 'Fifteen', 'Sixteen', 'Seventeen', 'Eighteen', 'Nineteen',
];
const TENS = ['', '', 'Twenty', 'Thirty', 'Forty', 'Fifty', 'Sixty', 'Seventy', 'Eighty', 'Ninety'];
const SCALES = [
  { size: 1_00_00_000, name: 'Crore' },
  { size: 1_00_000, name: 'Lakh' },
  { size: 1_000, name: 'Thousand' },
  { size: 100, name: 'Hundred' },
];

/** Formats a non-negative amount as on an Indian cheque: `Rupees One Lakh and Fifty Paise Only`. */
export function formatRupeesInWords(amountPaise: number): string {
  const rupees = spellInteger(Math.floor(amountPaise / PAISE_PER_RUPEE)) || 'Zero';
  const paise = spellInteger(amountPaise % PAISE_PER_RUPEE);

  return paise ? `Rupees ${rupees} and ${paise} Paise Only` : `Rupees ${rupees} Only`;
}

/** Returns an empty string for zero. */
function spellInteger(value: number): string {
  const scale = SCALES.find(({ size }) => value >= size);
  if (scale) {
    const multiple = spellInteger(Math.floor(value / scale.size));

    return `${multiple} ${scale.name} ${spellInteger(value % scale.size)}`.trim();
  }

  const unitIndex = value < UNITS.length ? value : value % 10;

  return `${TENS[Math.floor(value / 10)]} ${UNITS[unitIndex]}`.trim();
}
