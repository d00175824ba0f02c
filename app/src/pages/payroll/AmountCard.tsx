import { formatRupees } from '@dinbahi/domain/money';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { AppText, Card } from '../../components';

interface AmountCardProps {
  label: string;
  amountPaise: number;
  children?: ReactNode;
}

/** A screen's main amount, above its breakdown or its action. */
export function AmountCard({ label, amountPaise, children }: AmountCardProps): ReactElement {
  const amount = formatRupees(amountPaise);

  return (
    <Card variant="status">
      <View accessible aria-label={`${label}, ${amount}`}>
        <AppText variant="detail" tone="neutral">
          {label}
        </AppText>
        <AppText variant="display" numberOfLines={1} adjustsFontSizeToFit>
          {amount}
        </AppText>
      </View>
      {children}
    </Card>
  );
}
