import { formatPhone } from '@dinbahi/domain/text';
import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText, Avatar } from '../../components';
import { useMembership } from '../../hooks/useMembership';
import { selectAccount } from '../../redux/authSlice';
import { useAppSelector } from '../../redux/hooks';
import { createStyleHook } from '../../theme';

export function ProfileSummary(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { staffName, role, businessName, outletName } = useMembership();
  const user = useAppSelector(selectAccount)?.user;
  const name = user?.name || staffName;

  const figures = [
    { label: t('account.business'), value: businessName },
    { label: t('account.role'), value: t(`staff.roles.${role}`) },
    { label: t('outlets.outlet'), value: outletName },
  ].filter(({ value }) => value !== null);

  return (
    <View style={styles.summary}>
      <Avatar name={name} size={88} isOnBackdrop />
      <View>
        <AppText variant="figure" align="center">
          {name}
        </AppText>
        <AppText variant="detail" tone="neutral" align="center">
          {user?.phone ? formatPhone(user.phone) : user?.email}
        </AppText>
      </View>
      <View style={styles.figures}>
        {figures.map(({ label, value }, index) => (
          <Fragment key={label}>
            {index > 0 && <View style={styles.divider} />}
            <View accessible aria-label={`${label}: ${value}`} style={styles.figure}>
              <AppText
                variant="value"
                align="center"
                numberOfLines={3}
                maxFontSizeMultiplier={1.15}
              >
                {value}
              </AppText>
              <AppText variant="caption" tone="neutral" align="center">
                {label}
              </AppText>
            </View>
          </Fragment>
        ))}
      </View>
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  summary: { alignItems: 'center', gap: 12, paddingBottom: 10 },
  figures: { flexDirection: 'row', alignItems: 'flex-end', alignSelf: 'stretch', paddingTop: 6 },
  figure: { flex: 1, gap: 2, paddingHorizontal: 4 },
  divider: { width: 1, height: 30, backgroundColor: colors.outline },
}));
