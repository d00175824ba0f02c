import type { IconName } from './icons';
import type { Tone } from './themes';

/** The icon and colour that show a status or a kind of record. */
export interface Appearance {
  icon: IconName;
  tone: Tone;
}
