import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TextField } from '../../../components';

export function ContactFields({ phoneHint }: { phoneHint: string }): ReactElement {
  const { t } = useTranslation();

  return (
    <>
      <TextField
        name="phone"
        kind="phone"
        label={t('staff.form.phone')}
        hint={phoneHint}
        autoComplete="off"
        isOptional
      />
      <TextField
        name="email"
        kind="email"
        label={t('staff.form.email')}
        autoComplete="off"
        isOptional
      />
    </>
  );
}
