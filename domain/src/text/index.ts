export * from './formatPhone';
export * from './toLatinDigits';
