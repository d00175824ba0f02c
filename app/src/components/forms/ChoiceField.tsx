import type { ReactElement } from 'react';

import { ChoiceChips } from '../controls/ChoiceChips';
import type { Option, OptionValue } from '../controls/Option';
import { FieldFrame, type FieldProps } from './FieldFrame';
import { useFormField } from './useFormField';

interface ChoiceFieldProps extends FieldProps {
  options: readonly Option<OptionValue>[];
}

/** Shows a few options as chips. `SelectField` suits a longer list. */
export function ChoiceField({ name, options, ...labelProps }: ChoiceFieldProps): ReactElement {
  const field = useFormField<OptionValue>(name);

  return (
    <FieldFrame {...labelProps} errorCode={field.errorCode}>
      <ChoiceChips options={options} value={field.value} onChange={field.setValue} />
    </FieldFrame>
  );
}
