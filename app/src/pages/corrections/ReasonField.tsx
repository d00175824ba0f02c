import { MAX_NOTE_LENGTH } from '@dinbahi/domain/api';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ChoiceChips, TextField, useFormField } from '../../components';

const QUICK_REASONS = ['forgot', 'noPhone', 'scanFailed', 'outside'] as const;

interface ReasonFieldProps {
  hint?: string;
  isOptional?: boolean;
}

/** The form's `reason`, with chips that fill it in. */
export function ReasonField(props: ReasonFieldProps): ReactElement {
  const { t } = useTranslation();
  const { value, setValue } = useFormField<string>('reason');
  const options = QUICK_REASONS.map((key) => {
    const label: string = t(`corrections.reasons.${key}`);
    return { value: label, label };
  });

  return (
    <View style={styles.field}>
      <TextField
        {...props}
        name="reason"
        label={t('corrections.reason')}
        maxLength={MAX_NOTE_LENGTH}
      />
      <ChoiceChips options={options} value={value} onChange={setValue} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 8 },
});
