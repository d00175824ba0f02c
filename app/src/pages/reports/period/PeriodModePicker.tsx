import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SegmentedTabs } from '../../../components';
import { useMembership } from '../../../hooks/useMembership';
import { useToday } from '../../../hooks/useToday';
import type { PeriodControlProps } from './PeriodBar';
import { RangeSheet } from './RangeSheet';
import { getPeriodAtDate, type PeriodMode } from './reportPeriod';

const MODES = ['month', 'week', 'custom'] as const;

export function PeriodModePicker({ period, onChange }: PeriodControlProps): ReactElement {
  const { t } = useTranslation();
  const { payCycleDay } = useMembership();
  const today = useToday();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const latestDate = period.to < today ? period.to : today;

  function selectMode(mode: PeriodMode): void {
    if (mode === 'custom') {
      setIsSheetOpen(true);
    } else {
      onChange(getPeriodAtDate(mode, latestDate, payCycleDay));
    }
  }

  return (
    <>
      <SegmentedTabs
        options={MODES.map((mode) => ({ value: mode, label: t(`reports.period.modes.${mode}`) }))}
        value={period.mode}
        onChange={selectMode}
      />
      {isSheetOpen && (
        <RangeSheet
          initialRange={{ from: period.from, to: latestDate }}
          onSelect={(range) => onChange({ mode: 'custom', ...range })}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
