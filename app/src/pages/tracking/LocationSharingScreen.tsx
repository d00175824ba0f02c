import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText, Card, GroupedList, IconTile, Row, Screen } from '../../components';
import { spacing } from '../../theme';
import { PrivacyPolicyButton } from '../account/PrivacyPolicyButton';
import { SharingActions } from './SharingActions';

const FACTS = [
  { key: 'time', icon: 'clock' },
  { key: 'audience', icon: 'view' },
  { key: 'pay', icon: 'wallet' },
] as const;

/** The prominent disclosure that Google Play requires before the background location prompt. */
export function LocationSharingScreen(): ReactElement {
  const { t } = useTranslation();

  return (
    <Screen title={t('locations.disclosure.title')} footer={<SharingActions />}>
      <Card variant="status" style={styles.summary}>
        <IconTile icon="trail" size={64} />
        <AppText variant="bodyLarge" align="center">
          {t('locations.disclosure.summary')}
        </AppText>
      </Card>
      <GroupedList>
        {FACTS.map(({ key, icon }) => (
          <Row
            key={key}
            icon={icon}
            tone="info"
            title={t(`locations.disclosure.${key}`)}
            detail={t(`locations.disclosure.${key}Detail`)}
          />
        ))}
      </GroupedList>
      <PrivacyPolicyButton />
    </Screen>
  );
}

const styles = StyleSheet.create({
  summary: { alignItems: 'center', gap: spacing.gap },
});
