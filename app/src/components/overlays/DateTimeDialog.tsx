import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { DateTimeDialogProps } from '../../device/dateTimePicker/DateTimePicker';
import { useDevice } from '../../device/DeviceProvider';

/** The phone's date or time picker in the app's language. It opens when mounted. */
export function DateTimeDialog(
  props: Omit<DateTimeDialogProps, 'languageCode' | 'confirmLabel' | 'cancelLabel'>,
): ReactElement {
  const { t, i18n } = useTranslation();
  const { dateTimePicker } = useDevice();

  return (
    <dateTimePicker.Dialog
      {...props}
      languageCode={i18n.language}
      confirmLabel={t('common.done')}
      cancelLabel={t('common.cancel')}
    />
  );
}
