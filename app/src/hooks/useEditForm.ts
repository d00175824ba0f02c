import type { FormikValues } from 'formik';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';

import { showToast } from '../components';
import { useAppNavigation } from '../navigation';
import { useApiForm, type ApiForm } from './useApiForm';

interface EditFormOptions<Values, Input> {
  schema: z.ZodType<Input>;
  initialValues: Values;
  saveInput: (input: Input) => Promise<unknown>;
}

/** Returns a form that closes its screen once `saveInput` has succeeded. */
export function useEditForm<Values extends FormikValues, Input>({
  saveInput,
  ...options
}: EditFormOptions<Values, Input>): ApiForm<Values> {
  const { t } = useTranslation();
  const navigation = useAppNavigation();

  return useApiForm({
    ...options,
    async onSubmit(input) {
      await saveInput(input);
      showToast(t('common.saved'));
      navigation.goBack();
    },
  });
}
