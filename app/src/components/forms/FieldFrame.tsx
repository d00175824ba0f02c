import type { FieldErrorCode } from '@dinbahi/domain/api';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../display/AppText';
import { Icon } from '../display/Icon';

export interface FieldLabelProps {
  label: string;
  /** Shown below the control while it has no error. */
  hint?: string;
  isOptional?: boolean;
}

export interface FieldProps extends FieldLabelProps {
  /** The field's path in the Formik values. */
  name: string;
}

interface FieldFrameProps extends FieldLabelProps {
  errorCode?: FieldErrorCode;
  children: ReactNode;
}

/** Puts a label above a control, and its error or hint below. */
export function FieldFrame({
  label,
  hint,
  isOptional,
  errorCode,
  children,
}: FieldFrameProps): ReactElement {
  const { t } = useTranslation();

  return (
    <View style={styles.field}>
      <View style={styles.labels}>
        <AppText variant="label">{label}</AppText>
        {isOptional && (
          <AppText variant="detail" tone="neutral">
            {t('common.optional')}
          </AppText>
        )}
      </View>
      {children}
      {errorCode && <FieldError code={errorCode} />}
      {hint && !errorCode ? (
        <AppText variant="detail" tone="neutral">
          {hint}
        </AppText>
      ) : null}
    </View>
  );
}

export function FieldError({ code }: { code: FieldErrorCode }): ReactElement {
  const { t } = useTranslation();

  return (
    <View accessible role="alert" aria-live="polite" style={styles.error}>
      <Icon name="danger" tone="error" size={15} isBold />
      <AppText variant="label" tone="error" style={styles.errorText}>
        {t(`common.fieldErrors.${code}`)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  labels: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: 8 },
  error: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  errorText: { flex: 1 },
});
