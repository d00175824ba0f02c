import { MAX_NAME_LENGTH } from '@dinbahi/domain/api';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TextField } from '../../../components';

export function NameField(): ReactElement {
  const { t } = useTranslation();

  return (
    <TextField
      name="name"
      kind="name"
      label={t('staff.form.name')}
      maxLength={MAX_NAME_LENGTH}
      autoComplete="off"
    />
  );
}
