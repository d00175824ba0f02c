import type { IconName, Tone } from '../../theme';

export const TONE_ICONS: Record<Tone, IconName> = {
  primary: 'info',
  success: 'check',
  warning: 'warning',
  error: 'danger',
  info: 'info',
  neutral: 'info',
};
