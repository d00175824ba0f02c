import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText, ValueLine } from '../../components';
import { useToday } from '../../hooks/useToday';
import { spacing } from '../../theme';
import { formatLeaveDates, formatLeaveDays, type LeaveSummary } from './describeLeave';

/** `children` are further lines, shown above the reason. */
export function LeaveDetails({
  leave,
  children,
}: PropsWithChildren<{ leave: LeaveSummary }>): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const pay = t(leave.paid ? 'leave.form.paid' : 'leave.form.unpaid');

  return (
    <View style={styles.lines}>
      <ValueLine
        label={t('leave.form.type')}
        value={`${t(`leave.names.${leave.leaveName}`)} · ${pay}`}
      />
      <ValueLine label={t('leave.request.dates')} value={formatLeaveDates(t, leave, today)} />
      <ValueLine label={t('leave.request.days')} value={formatLeaveDays(t, leave.dayCount)} />
      {children}
      {leave.reason ? (
        <View>
          <AppText tone="neutral">{t('leave.form.reason')}</AppText>
          <AppText>{leave.reason}</AppText>
        </View>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  lines: { gap: spacing.gap },
});
