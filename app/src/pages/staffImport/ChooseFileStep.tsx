import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, Button, GroupedList, Row, Screen } from '../../components';
import { useFileActions } from '../../hooks/useFileActions';
import { useLanguage } from '../../hooks/useLanguage';
import { useAppDispatch } from '../../redux/hooks';
import { downloadFile } from '../../services/downloadFile';
import { ExampleSheet } from './ExampleSheet';
import type { StaffImport } from './useStaffImport';

interface ChooseFileStepProps {
  outletId: string;
  staffImport: StaffImport;
}

export function ChooseFileStep({ outletId, staffImport }: ChooseFileStepProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { language } = useLanguage();
  const { errorMessage, chooseFile } = staffImport;
  const { shareFile, saveFile } = useFileActions(() =>
    dispatch(
      downloadFile({
        path: `/outlets/${outletId}/staff-imports/template?language=${language}`,
        fileName: `${t('staffImport.template.fileName')}.csv`,
        mimeType: 'text/csv',
      }),
    ),
  );

  return (
    <Screen
      title={t('staffImport.title')}
      subtitle={t('staffImport.subtitle')}
      footer={
        <>
          {errorMessage && <Banner tone="error" message={errorMessage} />}
          <Button label={t('staffImport.chooseFile')} icon="upload" onPress={chooseFile} />
        </>
      }
    >
      <ExampleSheet />
      <GroupedList title={t('staffImport.template.title')}>
        <Row icon="share" title={t('staffImport.template.share')} onPress={shareFile} />
        <Row icon="download" title={t('staffImport.template.save')} onPress={saveFile} />
      </GroupedList>
    </Screen>
  );
}
