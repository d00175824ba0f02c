import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components';
import { LocationMap } from '../../components/map/LocationMap';
import { getQueryData, QueryListScreen } from '../../components/query';
import type { MapMarker } from '../../device/map/MapService';
import { useNow } from '../../hooks/useNow';
import { useVisibleQuery } from '../../hooks/useVisibleQuery';
import { useAppNavigation } from '../../navigation';
import { useListFieldStaffQuery } from '../../services/locationsApi';
import { useAppTheme } from '../../theme';
import { OutletPicker } from '../outlets/OutletPicker';
import { describeLatestPing, describePresence } from './describeFieldStaff';
import { FieldStaffRow } from './FieldStaffRow';

export function OutletFieldMapScreen({ outletId }: { outletId: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { tones } = useAppTheme();
  const nowMs = useNow();
  const query = useVisibleQuery(useListFieldStaffQuery, outletId);
  const entries = getQueryData(query)?.entries ?? [];

  const markers = entries.flatMap((entry): MapMarker | [] =>
    entry.latestPing
      ? {
          id: entry.staffId,
          lat: entry.latestPing.lat,
          lng: entry.latestPing.lng,
          title: entry.name,
          description: describeLatestPing(t, entry, nowMs),
          color: tones[describePresence(t, entry, nowMs).tone].color,
        }
      : [],
  );

  function openTrail(staffId: string): void {
    const entry = entries.find((candidate) => candidate.staffId === staffId);
    if (entry) {
      navigation.navigate('FieldTrail', { staffId, staffName: entry.name, date: entry.date });
    }
  }

  return (
    <QueryListScreen
      title={t('locations.map.title')}
      query={query}
      listHeader={
        <>
          <OutletPicker />
          {markers.length > 0 && <LocationMap markers={markers} onMarkerPress={openTrail} />}
        </>
      }
      listTitle={t('locations.map.listTitle')}
      getItems={(fieldStaff) => fieldStaff.entries}
      getKey={(entry) => entry.staffId}
      renderItem={(entry) => (
        <FieldStaffRow entry={entry} nowMs={nowMs} onPress={() => openTrail(entry.staffId)} />
      )}
      emptyState={
        <EmptyState
          icon="map"
          title={t('locations.map.empty')}
          message={t('locations.map.emptyHint')}
          action={{
            label: t('locations.map.openStaff'),
            icon: 'staff',
            onPress: () => navigation.popTo('Tabs', { screen: 'Staff' }),
          }}
        />
      }
    />
  );
}
