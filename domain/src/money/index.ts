export * from './formatRupees';
export * from './paise';
export * from './parseRupees';
