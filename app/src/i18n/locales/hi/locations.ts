import type * as en from '../en';

export const locations: typeof en.locations = {
  northIsUp: 'उत्तर ↑',
};
