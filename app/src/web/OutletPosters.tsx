import type { Checkpoint, CheckpointList, Outlet } from '@dinbahi/domain/outlets';
import { SECOND_MS } from '@dinbahi/domain/time';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText, Button, GroupedList, SwitchRow } from '../components';
import { QueryContent } from '../components/query';
import { useMembership } from '../hooks/useMembership';
import { usePrintPosters } from '../pages/checkpoints/poster/usePrintPosters';
import { useListCheckpointsQuery } from '../services/checkpointsApi';
import { NoCheckpointState } from './NoCheckpointState';

/** The web version has no live connection, and must not offer a code revoked on the phone. */
const POLLING_INTERVAL_MS = 5 * SECOND_MS;

export function OutletPosters({ outlet }: { outlet: Outlet }): ReactElement {
  const query = useListCheckpointsQuery(outlet.id, { pollingInterval: POLLING_INTERVAL_MS });

  return (
    <QueryContent query={query}>
      {({ checkpoints }: CheckpointList) =>
        checkpoints.length > 0 ? (
          <PosterSelection outletName={outlet.name} checkpoints={checkpoints} />
        ) : (
          <NoCheckpointState query={query} />
        )
      }
    </QueryContent>
  );
}

interface PosterSelectionProps {
  outletName: string;
  checkpoints: Checkpoint[];
}

function PosterSelection({ outletName, checkpoints }: PosterSelectionProps): ReactElement {
  const { t } = useTranslation();
  const { businessName } = useMembership();
  const printPosters = usePrintPosters();
  const [isExcludedById, setIsExcludedById] = useState<Record<string, boolean>>({});

  const posters = checkpoints
    .filter(({ id }) => !isExcludedById[id])
    .map((checkpoint) => ({ businessName, outletName, checkpoint }));

  return (
    <>
      <GroupedList title={t('web.choose')}>
        {checkpoints.map(({ id, name }) => (
          <SwitchRow
            key={id}
            icon="qrCode"
            label={name}
            value={!isExcludedById[id]}
            onChange={(isSelected) => setIsExcludedById({ ...isExcludedById, [id]: !isSelected })}
          />
        ))}
      </GroupedList>
      <Button
        label={t('web.print', { count: posters.length })}
        icon="print"
        isDisabled={posters.length === 0}
        onPress={() => printPosters(posters)}
      />
      <AppText variant="detail" tone="neutral" align="center">
        {t('web.printHint')}
      </AppText>
    </>
  );
}
