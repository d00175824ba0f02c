import type { ReportKind, ReportRow } from '@dinbahi/domain/reports';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Row } from '../../components';
import { joinParts } from '../../i18n';
import { spacing } from '../../theme';
import { MarkStrip } from './charts/MarkStrip';
import { describeRow } from './describeRow';

interface PersonRowProps {
  kind: ReportKind;
  row: ReportRow;
  isOutletShown: boolean;
  onPress: (row: ReportRow) => void;
}

export const PersonRow = memo(function PersonRow({
  kind,
  row,
  isOutletShown,
  onPress,
}: PersonRowProps): ReactElement {
  const { t } = useTranslation();
  const { details, ...figures } = describeRow(t, kind, row);

  return (
    <>
      <Row
        {...figures}
        avatarName={row.name}
        title={row.name}
        detail={joinParts([isOutletShown && row.outletName, ...details])}
        onPress={() => onPress(row)}
      />
      {kind === 'muster-roll' && row.days && (
        <View style={styles.strip}>
          <MarkStrip days={row.days} width="100%" />
        </View>
      )}
    </>
  );
});

const styles = StyleSheet.create({
  strip: { paddingHorizontal: spacing.cardPadding, paddingBottom: 12 },
});
