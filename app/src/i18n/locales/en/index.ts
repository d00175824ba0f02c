export { common } from './common';
export { formats } from './formats';
