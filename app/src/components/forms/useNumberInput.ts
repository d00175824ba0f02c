import type { FieldErrorCode } from '@dinbahi/domain/api';
import { useState } from 'react';

import { useFormField } from './useFormField';

export interface NumberFormat {
  /** Returns null when `text` is not a number of this format. */
  parseText: (text: string) => number | null;
  formatValue: (value: number) => string;
  parseErrorCode: FieldErrorCode;
}

interface NumberInputProps {
  value: string;
  errorCode: FieldErrorCode | undefined;
  onChangeText: (text: string) => void;
  onBlur: () => void;
}

/**
 * Shows the text as typed while Formik holds its number: undefined for empty text, and NaN, which
 * every number schema rejects, for text that does not parse.
 */
export function useNumberInput(name: string, format: NumberFormat): NumberInputProps {
  const { value, errorCode, setValue, markTouched } = useFormField<number | null | undefined>(name);
  const [typedText, setTypedText] = useState('');

  function parseValue(text: string): number | undefined {
    return text.trim() === '' ? undefined : (format.parseText(text) ?? NaN);
  }

  // False for an initial value, and after the form sets or resets the field.
  const isValueTyped = Object.is(parseValue(typedText), value);
  const formattedValue =
    typeof value === 'number' && !Number.isNaN(value) ? format.formatValue(value) : '';

  return {
    value: isValueTyped ? typedText : formattedValue,
    errorCode: errorCode && Number.isNaN(value) ? format.parseErrorCode : errorCode,
    onChangeText: (text) => {
      setTypedText(text);
      setValue(parseValue(text));
    },
    onBlur: markTouched,
  };
}
