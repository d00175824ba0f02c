export * from './clock';
export * from './effectiveDated';
export * from './localDate';
export * from './month';
export * from './timeOfDay';
export * from './timeZone';
export * from './units';
