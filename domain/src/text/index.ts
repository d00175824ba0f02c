export * from './escapeHtml';
export * from './formatPhone';
export * from './languages';
export * from './toLatinDigits';
export * from './toSafeFileName';
