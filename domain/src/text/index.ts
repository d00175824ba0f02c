export * from './toLatinDigits';
