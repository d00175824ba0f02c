export * from './employment';
export * from './payTerms';
export * from './roles';
