import { groupBy } from '@dinbahi/domain/collections';
import type { ImportRow } from '@dinbahi/domain/staffImport';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, Button, ChoiceChips, IconButton, ListScreen } from '../../components';
import { useSelectedOutlet } from '../../hooks/useSelectedOutlet';
import { ImportSettingsList } from './ImportSettingsList';
import { PreviewRow } from './PreviewRow';
import type { ImportDraft, StaffImport } from './useStaffImport';

/** The first group that has rows is shown first. */
const ROW_GROUPS = ['invalid', 'namesake', 'new', 'existing', 'skipped'] as const;

type RowGroup = (typeof ROW_GROUPS)[number];

interface PreviewStepProps {
  draft: ImportDraft;
  staffImport: StaffImport;
}

export function PreviewStep({ draft, staffImport }: PreviewStepProps): ReactElement {
  const { t } = useTranslation();
  const { outlets } = useSelectedOutlet();
  const { errorMessage, chooseFile, loadDraft, submitDraft } = staffImport;
  const rowsByGroup = groupBy(draft.preview.rows, getRowGroup);
  const groups = ROW_GROUPS.filter((group) => rowsByGroup.has(group));
  const [chosenGroup, setChosenGroup] = useState<RowGroup>();
  const visibleGroup = groups.find((group) => group === chosenGroup) ?? groups[0] ?? 'new';

  const countRows = (group: RowGroup): number => rowsByGroup.get(group)?.length ?? 0;
  const invalidCount = countRows('invalid');
  const namesakeCount = countRows('namesake');
  const newCount = countRows('new') + namesakeCount;
  const canSubmit = invalidCount === 0 && newCount > 0;
  const chooseFileProps = {
    label: t('staffImport.chooseAnotherFile'),
    icon: 'upload',
    onPress: chooseFile,
  } as const;
  const settingsList = (
    <ImportSettingsList
      draft={draft}
      outlets={outlets}
      onChange={(change) => loadDraft(draft.file, { ...draft.settings, ...change })}
    />
  );

  return (
    <ListScreen
      title={t('staffImport.preview.title')}
      subtitle={draft.file.name}
      trailing={canSubmit && <IconButton {...chooseFileProps} />}
      listHeader={
        <>
          <PreviewSummary invalidCount={invalidCount} newCount={newCount} />
          {canSubmit && namesakeCount > 0 && (
            <Banner
              tone="warning"
              message={t('staffImport.preview.namesakes', { count: namesakeCount })}
            />
          )}
          {invalidCount === 0 && settingsList}
          <ChoiceChips
            options={groups.map((group) => ({
              value: group,
              label: `${t(`staffImport.groups.${group}`)} (${countRows(group)})`,
            }))}
            value={visibleGroup}
            onChange={setChosenGroup}
          />
        </>
      }
      listFooter={invalidCount > 0 && settingsList}
      items={rowsByGroup.get(visibleGroup) ?? []}
      getKey={(row) => String(row.rowNumber)}
      renderItem={(row) => (
        <PreviewRow row={row} columns={draft.preview.columns} outlets={outlets} />
      )}
      footer={
        <>
          {errorMessage && <Banner tone="error" message={errorMessage} />}
          {canSubmit ? (
            <Button
              label={t('staffImport.preview.submit', { count: newCount })}
              icon="userAdd"
              onPress={() => submitDraft(draft)}
            />
          ) : (
            <Button {...chooseFileProps} />
          )}
        </>
      }
    />
  );
}

function getRowGroup(row: ImportRow): RowGroup {
  return row.status === 'new' && row.hasNamesake ? 'namesake' : row.status;
}

interface PreviewSummaryProps {
  invalidCount: number;
  newCount: number;
}

function PreviewSummary({ invalidCount, newCount }: PreviewSummaryProps): ReactElement {
  const { t } = useTranslation();

  if (invalidCount > 0) {
    return (
      <Banner
        tone="error"
        message={t('staffImport.preview.invalid', { count: invalidCount })}
        detail={t('staffImport.preview.invalidHint')}
      />
    );
  }
  return newCount > 0 ? (
    <Banner tone="success" message={t('staffImport.preview.ready', { count: newCount })} />
  ) : (
    <Banner message={t('staffImport.nobodyNew')} />
  );
}
