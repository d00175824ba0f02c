import {
  isImportIssueCode,
  type ImportColumn,
  type InvalidImportRow,
} from '@dinbahi/domain/staffImport';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText, Row } from '../../components';
import { spacing } from '../../theme';
import { formatIssueLocation, formatRowTitle } from './describeImportRow';

interface InvalidRowProps {
  row: InvalidImportRow;
  columns: ImportColumn[];
}

export function InvalidRow({ row, columns }: InvalidRowProps): ReactElement {
  const { t } = useTranslation();

  return (
    <View>
      <Row icon="danger" tone="error" title={formatRowTitle(t, row.rowNumber, row.name)} />
      {row.issues.map((issue) => {
        const { code, columnLetter, otherRowNumber } = issue;
        const location = formatIssueLocation(t, issue, columns);

        return (
          <View key={`${columnLetter}:${code}`} accessible style={styles.issue}>
            {location ? (
              <AppText variant="label" tone="error">
                {location}
              </AppText>
            ) : null}
            <AppText variant="detail">
              {isImportIssueCode(code)
                ? t(`staffImport.issues.${code}`, { otherRowNumber })
                : t(`common.fieldErrors.${code}`)}
            </AppText>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  issue: { gap: 1, paddingHorizontal: spacing.cardPadding, paddingBottom: 12 },
});
