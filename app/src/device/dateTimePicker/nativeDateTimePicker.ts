import { Platform } from 'react-native';

import { AndroidDateTimeDialog } from './AndroidDateTimeDialog';
import type { DateTimePicker } from './DateTimePicker';
import { IosDateTimeDialog } from './IosDateTimeDialog';

export const nativeDateTimePicker: DateTimePicker = {
  Dialog: Platform.OS === 'android' ? AndroidDateTimeDialog : IosDateTimeDialog,
};
