export { business } from './business';
export { checkpoints } from './checkpoints';
export { common } from './common';
export { formats } from './formats';
export { holidays } from './holidays';
export { outlets } from './outlets';
export { staff } from './staff';
export { web } from './web';
