import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton, PillPicker, SearchField, SegmentedTabs } from '../../../components';
import { QueryListScreen } from '../../../components/query';
import { useMembership } from '../../../hooks/useMembership';
import { useSelectedOutlet } from '../../../hooks/useSelectedOutlet';
import { useAppNavigation } from '../../../navigation';
import { useListStaffInfiniteQuery } from '../../../services/staffApi';
import { buildOutletOptions } from '../../outlets/buildOutletOptions';
import { NoOutletScreen } from '../../outlets/NoOutletScreen';
import { StaffEmptyState } from './StaffEmptyState';
import { StaffRow } from './StaffRow';

export function StaffListScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { businessId, businessName } = useMembership();
  const { outlets, query: outletsQuery } = useSelectedOutlet();
  const [outletChoice, setOutletChoice] = useState<string | null>(null);
  const [employment, setEmployment] = useState<'current' | 'former'>('current');
  const [search, setSearch] = useState('');

  const outletId = outlets.find(({ id }) => id === outletChoice)?.id;
  const filter = { outletId, employment, search };
  const query = useListStaffInfiniteQuery({ businessId, ...filter });

  if (outlets.length === 0) {
    return <NoOutletScreen title={t('staff.title')} query={outletsQuery} />;
  }

  const outletOptions = [
    { value: null, label: t('common.allOutlets') },
    ...buildOutletOptions(outlets),
  ];

  return (
    <QueryListScreen
      title={t('staff.title')}
      subtitle={businessName}
      trailing={
        outlets.length > 1 && (
          <PillPicker
            label={t('outlets.outlet')}
            options={outletOptions}
            value={outletId ?? null}
            onChange={setOutletChoice}
          />
        )
      }
      listHeader={
        <>
          <View style={styles.toolbar}>
            <View style={styles.search}>
              <SearchField label={t('staff.list.search')} onSearch={setSearch} />
            </View>
            <IconButton
              icon="upload"
              label={t('staffImport.title')}
              onPress={() => navigation.navigate('ImportStaff', { outletId })}
            />
            <IconButton
              icon="add"
              variant="primary"
              label={t('staff.form.add')}
              onPress={() => navigation.navigate('AddStaff', { outletId })}
            />
          </View>
          <SegmentedTabs
            options={[
              { value: 'current', label: t('staff.list.current') },
              { value: 'former', label: t('staff.list.former') },
            ]}
            value={employment}
            onChange={setEmployment}
          />
        </>
      }
      query={query}
      getItems={({ pages }) => pages.flatMap((page) => page.staff)}
      getKey={(staff) => staff.id}
      renderItem={(staff) => <StaffRow staff={staff} />}
      emptyState={<StaffEmptyState filter={filter} />}
    />
  );
}

const styles = StyleSheet.create({
  toolbar: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  search: { flex: 1 },
});
