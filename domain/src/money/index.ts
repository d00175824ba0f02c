export * from './formatRupees';
export * from './formatRupeesInWords';
export * from './paise';
export * from './parseRupees';
