import type { StaffDetail } from '@dinbahi/domain/staff';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getQueryData, QueryFallbackScreen, type QueryResult } from '../../components/query';
import { useGetStaffQuery } from '../../services/staffApi';

interface StaffLoaderProps {
  staffId: string;
  children: (staff: StaffDetail, query: QueryResult<StaffDetail>) => ReactElement;
}

/** Mounts a screen once its record has loaded, so that a form can take initial values from it. */
export function StaffLoader({ staffId, children }: StaffLoaderProps): ReactElement {
  const { t } = useTranslation();
  const query = useGetStaffQuery(staffId);
  const staff = getQueryData(query);

  return staff ? (
    children(staff, query)
  ) : (
    <QueryFallbackScreen title={t('staff.title')} query={query} />
  );
}
