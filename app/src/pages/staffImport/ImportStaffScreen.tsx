import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LoadingState, Screen } from '../../components';
import { useSelectedOutlet } from '../../hooks/useSelectedOutlet';
import type { AppScreenProps } from '../../navigation';
import { NoOutletScreen } from '../outlets/NoOutletScreen';
import { ChooseFileStep } from './ChooseFileStep';
import { PreviewStep } from './PreviewStep';
import { ResultStep } from './ResultStep';
import { useStaffImport } from './useStaffImport';

export function ImportStaffScreen({ route }: AppScreenProps<'ImportStaff'>): ReactElement {
  const { t } = useTranslation();
  const { outlet, query } = useSelectedOutlet();

  return outlet ? (
    <ImportSteps outletId={route.params?.outletId ?? outlet.id} />
  ) : (
    <NoOutletScreen title={t('staffImport.title')} query={query} />
  );
}

function ImportSteps({ outletId }: { outletId: string }): ReactElement {
  const { t } = useTranslation();
  const staffImport = useStaffImport(outletId);
  const { draft, result, isReadingFile } = staffImport;

  if (result) {
    return <ResultStep result={result} />;
  }
  if (isReadingFile) {
    return (
      <Screen title={t('staffImport.title')}>
        <LoadingState message={t('staffImport.reading')} />
      </Screen>
    );
  }
  return draft ? (
    <PreviewStep draft={draft} staffImport={staffImport} />
  ) : (
    <ChooseFileStep outletId={outletId} staffImport={staffImport} />
  );
}
