import { useFormikContext } from 'formik';
import type { ReactElement } from 'react';

import { Button, FormError } from '../../components';

/** The submit button of the enclosing sign-in form, below the reason for a failure. */
export function SignInActions({ submitLabel }: { submitLabel: string }): ReactElement {
  const { status, isSubmitting, submitForm } = useFormikContext();

  return (
    <>
      <FormError message={status} />
      <Button
        label={submitLabel}
        icon="signIn"
        variant="dark"
        isLoading={isSubmitting}
        onPress={submitForm}
      />
    </>
  );
}
