import { FormikProvider } from 'formik';
import type { ReactElement } from 'react';

import { Screen, type ScreenProps } from '../layout/Screen';
import { FormActions, type FormActionsProps } from './FormActions';
import { useDiscardGuard } from './useDiscardGuard';

type FormScreenProps<Values> = FormActionsProps<Values> &
  Pick<ScreenProps, 'title' | 'subtitle' | 'trailing' | 'footer' | 'children'>;

/** Asks before closing with unsaved changes, except when the form's `onSubmit` closes it. */
export function FormScreen<Values>({
  title,
  subtitle,
  trailing,
  footer,
  children,
  ...actionProps
}: FormScreenProps<Values>): ReactElement {
  const { form } = actionProps;

  useDiscardGuard(form.dirty && !form.isSubmitting);

  return (
    <FormikProvider value={form}>
      <Screen
        title={title}
        subtitle={subtitle}
        trailing={trailing}
        footer={
          <>
            <FormActions {...actionProps} />
            {footer}
          </>
        }
      >
        {children}
      </Screen>
    </FormikProvider>
  );
}
