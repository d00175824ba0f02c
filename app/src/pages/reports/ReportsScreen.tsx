import { REPORT_KINDS } from '@dinbahi/domain/reports';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { GroupedList, PillPicker, Row, Screen } from '../../components';
import { QueryContent } from '../../components/query';
import { useMembership } from '../../hooks/useMembership';
import { useSelectedOutlet } from '../../hooks/useSelectedOutlet';
import { useAppNavigation } from '../../navigation';
import { useGetWeeklyReportQuery } from '../../services/reportsApi';
import { buildOutletOptions } from '../outlets/buildOutletOptions';
import { REPORT_APPEARANCE } from './reportAppearance';
import { WeeklyReportMenu } from './WeeklyReportMenu';

export function ReportsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { businessId, businessName, outletName, role } = useMembership();
  const weeklyQuery = useGetWeeklyReportQuery(businessId);
  const { outlets } = useSelectedOutlet();
  const [outletId, selectOutlet] = useState<string | null>(null);

  const namedOutlets = outlets.map(({ id, name }) => ({ id, name }));
  const outlet = namedOutlets.find(({ id }) => outlets.length === 1 || id === outletId);
  const outletOptions = [
    { value: null, label: t('common.allOutlets') },
    ...buildOutletOptions(outlets),
  ];
  const kinds = REPORT_KINDS.filter((kind) => role === 'owner' || kind !== 'wage-register');

  return (
    <Screen title={t('reports.title')} subtitle={outletName ?? businessName}>
      {outlets.length > 1 && (
        <PillPicker
          label={t('outlets.outlet')}
          options={outletOptions}
          value={outletId}
          onChange={selectOutlet}
        />
      )}
      <GroupedList>
        {kinds.map((kind) => (
          <Row
            key={kind}
            {...REPORT_APPEARANCE[kind]}
            title={t(`reports.titles.${kind}`)}
            detail={t(`reports.descriptions.${kind}`)}
            onPress={() => navigation.navigate('Report', { kind, outlet })}
          />
        ))}
      </GroupedList>
      <QueryContent query={weeklyQuery}>
        {(setting) => <WeeklyReportMenu setting={setting} />}
      </QueryContent>
    </Screen>
  );
}
