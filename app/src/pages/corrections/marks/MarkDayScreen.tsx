import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, DayBar, EmptyState, FormError, SearchField } from '../../../components';
import { getQueryData, QuerySectionListScreen } from '../../../components/query';
import { useNameSearch } from '../../../hooks/useNameSearch';
import { useToday } from '../../../hooks/useToday';
import type { AppScreenProps } from '../../../navigation';
import { buildRegisterSections } from './buildRegisterSections';
import { RegisterRow } from './RegisterRow';
import { useDayRegister } from './useDayRegister';

const MIN_SEARCHABLE_ENTRY_COUNT = 12;

export function MarkDayScreen({ route }: AppScreenProps<'MarkDay'>): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const { date, query, marks, unmarkedCount, ...register } = useDayRegister(route.params.outletId);

  const entryCount = getQueryData(query)?.entries.length ?? 0;
  const { isSearchable, isSearching, setSearchText, matchesName } = useNameSearch(
    entryCount,
    MIN_SEARCHABLE_ENTRY_COUNT,
  );

  const listHeader = (
    <>
      <DayBar date={date} maxDate={today} onChange={register.changeDate} />
      {isSearchable && <SearchField label={t('common.searchByName')} onSearch={setSearchText} />}
      {unmarkedCount > 0 && !isSearching && (
        <Button
          isCompact
          variant="dark"
          icon="userCheck"
          label={t('corrections.register.markRest', { count: unmarkedCount })}
          onPress={register.markRestPresent}
        />
      )}
    </>
  );
  const footer = marks.size > 0 && (
    <>
      <FormError message={register.errorMessage} />
      <Button
        icon="check"
        label={t('corrections.register.save', { count: marks.size })}
        onPress={register.saveMarks}
      />
    </>
  );

  return (
    <QuerySectionListScreen
      title={t('corrections.register.title')}
      query={query}
      listHeader={listHeader}
      footer={footer}
      getSections={({ entries }) =>
        buildRegisterSections(
          t,
          entries.filter(({ name }) => matchesName(name)),
        )
      }
      getKey={(entry) => entry.staffId}
      renderItem={(entry) => (
        <RegisterRow entry={entry} mark={marks.get(entry.staffId)} onMark={register.setMark} />
      )}
      emptyState={
        <EmptyState
          icon={isSearching ? 'search' : 'staff'}
          title={t('corrections.register.empty')}
          message={t(`corrections.register.${isSearching ? 'noMatchHint' : 'emptyHint'}`)}
        />
      }
    />
  );
}
