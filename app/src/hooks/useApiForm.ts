import { validateInput } from '@dinbahi/domain/api';
import { useFormik, type FormikHelpers, type FormikProps, type FormikValues } from 'formik';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';

import { describeActionError } from '../services/describeError';
import { isApiError } from '../services/requestError';

interface ApiFormOptions<Values, Input> {
  schema: z.ZodType<Input>;
  initialValues: Values;
  /** Receives the schema's output. It must reject on failure, so `unwrap()` a mutation. */
  onSubmit: (input: Input, helpers: FormikHelpers<Values>) => Promise<unknown>;
}

export type ApiForm<Values> = FormikProps<Values>;

/**
 * Returns a Formik form validated by `schema`. A failed submission keeps the values, puts the
 * server's field errors beside their fields, and sets `status` to a message until the next edit.
 */
export function useApiForm<Values extends FormikValues, Input>({
  schema,
  initialValues,
  onSubmit,
}: ApiFormOptions<Values, Input>): ApiForm<Values> {
  const { t } = useTranslation();
  const [failure, setFailure] = useState<{ values: Values; error: unknown }>();
  const runningSubmission = useRef<Promise<void> | null>(null);

  async function submitValues(values: Values, helpers: FormikHelpers<Values>): Promise<void> {
    setFailure(undefined);

    try {
      await onSubmit(schema.parse(values), helpers);
    } catch (error) {
      setFailure({ values, error });
      const fieldErrors = isApiError(error) ? error.fieldErrors : undefined;
      for (const [name, code] of Object.entries(fieldErrors ?? {})) {
        helpers.setFieldError(name, code);
      }
    }
  }

  const form = useFormik<Values>({
    initialValues,
    validate(values) {
      const result = validateInput(schema, values);
      return result.isValid ? {} : result.fieldErrors;
    },
    onSubmit(values, helpers) {
      runningSubmission.current ??= submitValues(values, helpers).finally(() => {
        runningSubmission.current = null;
      });
      return runningSubmission.current;
    },
  });

  return failure?.values === form.values
    ? { ...form, status: describeActionError(t, failure.error) }
    : form;
}
