import { isFieldErrorCode, type FieldErrorCode } from '@dinbahi/domain/api';
import { useFormikContext } from 'formik';

interface FormField<Value> {
  value: Value;
  /** Set once the field has been visited or the form submitted. */
  errorCode: FieldErrorCode | undefined;
  setValue: (value: Value) => void;
  markTouched: () => void;
}

/** Binds a control to the field `name` of the enclosing Formik form, whose errors are codes. */
export function useFormField<Value>(name: string): FormField<Value> {
  const form = useFormikContext<Record<string, unknown>>();
  const { value, touched, error: nestedError } = form.getFieldMeta<Value>(name);

  // `FieldErrors` keys a nested field by its dotted path, while `setFieldError` nests it.
  const error = form.errors[name] ?? nestedError;
  const errorCode = isFieldErrorCode(error) ? error : 'invalid';
  const isErrorVisible = Boolean(error) && (touched || form.submitCount > 0);

  return {
    value,
    errorCode: isErrorVisible ? errorCode : undefined,
    setValue: (nextValue) => void form.setFieldValue(name, nextValue),
    markTouched: () => void form.setFieldTouched(name, true, !error),
  };
}
