export { common } from './common';
export { formats } from './formats';
export { staff } from './staff';
