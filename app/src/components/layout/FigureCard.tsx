import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../display/AppText';
import { Card } from './Card';

interface FigureCardProps {
  label: string;
  value?: string;
  onPress?: () => unknown;
  /** The graphic above the text: a `TickRing` or an `IconTile`. */
  children?: ReactNode;
}

/** A centred summary card. Cards in one `Columns` share a height. */
export function FigureCard({ label, value, onPress, children }: FigureCardProps): ReactElement {
  const action = onPress && { label: value ? `${label}, ${value}` : label, onPress };

  return (
    <Card variant="status" action={action} style={styles.card}>
      {children}
      {value ? (
        <AppText variant="figure" numberOfLines={1} adjustsFontSizeToFit>
          {value}
        </AppText>
      ) : null}
      <AppText variant="rowTitle" align="center">
        {label}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, alignItems: 'center', gap: 5, paddingHorizontal: 4 },
});
