import type { Broadcast } from '@dinbahi/domain/broadcasts';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText, Avatar, Card } from '../../components';
import { useMembership } from '../../hooks/useMembership';
import { formatDateTime } from '../../i18n';

export function MessageCard({
  senderName,
  sentAt,
  body,
}: Pick<Broadcast, 'senderName' | 'sentAt' | 'body'>): ReactElement {
  const { t } = useTranslation();
  const { timeZone } = useMembership();

  return (
    <Card variant="status">
      <View style={styles.sender}>
        <Avatar name={senderName} />
        <View style={styles.texts}>
          <AppText variant="rowTitle">{senderName}</AppText>
          <AppText variant="detail" tone="neutral">
            {formatDateTime(t, sentAt, timeZone)}
          </AppText>
        </View>
      </View>
      <AppText variant="bodyLarge" selectable>
        {body}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  sender: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  texts: { flex: 1 },
});
