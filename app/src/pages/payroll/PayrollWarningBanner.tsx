import type { PayrollWarning, PayrollWarningKind } from '@dinbahi/domain/payroll';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components';
import type { IconName } from '../../theme';

const WARNING_ICONS: Record<PayrollWarningKind, IconName> = {
  open_reviews: 'warning',
  pending_leave: 'calendar',
  days_before_added: 'userAdd',
};

interface PayrollWarningBannerProps {
  warning: PayrollWarning;
  onPress: (() => void) | undefined;
}

export function PayrollWarningBanner({
  warning,
  onPress,
}: PayrollWarningBannerProps): ReactElement {
  const { t } = useTranslation();
  const names = warning.staffNames.join(', ');
  const unnamedCount = warning.staffCount - warning.staffNames.length;

  return (
    <Banner
      tone="warning"
      icon={WARNING_ICONS[warning.kind]}
      message={t(`payroll.warnings.${warning.kind}`, { count: warning.itemCount })}
      detail={
        unnamedCount > 0 ? t('payroll.finalise.moreNames', { names, count: unnamedCount }) : names
      }
      onPress={onPress}
    />
  );
}
