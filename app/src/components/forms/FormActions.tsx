import type { FormikContextType } from 'formik';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import type { IconName } from '../../theme';
import { Button, type ButtonProps } from '../controls/Button';
import { FormError } from './FormError';

export interface FormActionsProps<Values> {
  /** The result of `useFormik`. */
  form: FormikContextType<Values>;
  submitLabel: string;
  submitIcon?: IconName;
  submitVariant?: ButtonProps['variant'];
  isSubmitDisabled?: boolean;
  /** Why the last submission failed. Defaults to `form.status` when that is a string. */
  errorMessage?: string | null;
}

/** The submit button, below the reason for a failure, since an invalid field may be off screen. */
export function FormActions<Values>({
  form,
  submitLabel,
  submitIcon = 'check',
  submitVariant,
  isSubmitDisabled,
  errorMessage,
}: FormActionsProps<Values>): ReactElement {
  const { t } = useTranslation();
  const statusMessage = typeof form.status === 'string' ? form.status : undefined;
  const validationMessage =
    form.submitCount > 0 && !form.isValid ? t('common.checkMarkedFields') : undefined;

  function submitForm(): Promise<void> {
    Keyboard.dismiss();
    return form.submitForm();
  }

  return (
    <>
      <FormError message={errorMessage ?? statusMessage ?? validationMessage} />
      <Button
        label={submitLabel}
        icon={submitIcon}
        variant={submitVariant}
        isLoading={form.isSubmitting}
        isDisabled={isSubmitDisabled}
        onPress={submitForm}
      />
    </>
  );
}
