import { REPORT_TABLES, type ReportRow } from '@dinbahi/domain/reports';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, SearchField } from '../../components';
import { getQueryData, QueryListScreen } from '../../components/query';
import { useNameSearch } from '../../hooks/useNameSearch';
import { formatDateRange } from '../../i18n';
import type { AppScreenProps } from '../../navigation';
import { PeriodBar } from './period/PeriodBar';
import { PeriodModePicker } from './period/PeriodModePicker';
import { PersonRow } from './PersonRow';
import { PersonSheet } from './PersonSheet';
import { REPORT_APPEARANCE } from './reportAppearance';
import { ShareButtons } from './ShareButtons';
import { SummaryCard } from './SummaryCard';
import { useReport } from './useReport';

export function ReportScreen({ route }: AppScreenProps<'Report'>): ReactElement {
  const { kind, outlet } = route.params;
  const { t } = useTranslation();
  const { period, selectPeriod, request, query } = useReport(kind, outlet?.id ?? null);
  const [selectedRow, selectRow] = useState<ReportRow>();

  const report = getQueryData(query);
  const rowCount = report?.rows.length ?? 0;
  const { isSearchable, setSearchText, matchesName } = useNameSearch(rowCount);
  const periodProps = { period, onChange: selectPeriod };
  const outletName = outlet?.name ?? t('common.allOutlets');

  return (
    <>
      <QueryListScreen
        title={t(`reports.titles.${kind}`)}
        subtitle={
          period.mode === 'month' ? `${outletName} · ${formatDateRange(t, period)}` : outletName
        }
        query={query}
        listHeader={
          <>
            {REPORT_TABLES[kind].dayUnit && <PeriodModePicker {...periodProps} />}
            <PeriodBar {...periodProps} />
            {report && rowCount > 0 && <SummaryCard report={report} />}
            {isSearchable && (
              <SearchField label={t('common.searchByName')} onSearch={setSearchText} />
            )}
          </>
        }
        listTitle={t('common.staffCount', { count: rowCount })}
        getItems={({ rows }) => rows.filter(({ name }) => matchesName(name))}
        getKey={(row) => row.staffId}
        renderItem={(row) => (
          <PersonRow kind={kind} row={row} isOutletShown={!outlet} onPress={selectRow} />
        )}
        emptyState={
          rowCount > 0 ? (
            <EmptyState icon="search" title={t('common.noNameMatch')} />
          ) : (
            <EmptyState
              icon={REPORT_APPEARANCE[kind].icon}
              title={t(`reports.emptyTitles.${kind}`)}
              message={t('reports.emptyMessage')}
            />
          )
        }
        footer={report && rowCount > 0 && <ShareButtons request={request} report={report} />}
      />
      {report && selectedRow && (
        <PersonSheet report={report} row={selectedRow} onClose={() => selectRow(undefined)} />
      )}
    </>
  );
}
