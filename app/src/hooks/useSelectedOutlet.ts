import type { Outlet, OutletList } from '@dinbahi/domain/outlets';

import { getQueryData, type QueryResult } from '../components/query';
import { useAppDispatch, useAppSelector } from '../redux/hooks';
import { outletSelected, selectSelectedOutletId } from '../redux/preferencesSlice';
import { useListOutletsQuery } from '../services/outletsApi';
import { useMembership } from './useMembership';

interface OutletSelection {
  /** The chosen outlet, else the first. Undefined until the list loads, and when it is empty. */
  outlet: Outlet | undefined;
  outlets: Outlet[];
  selectOutlet: (outletId: string) => void;
  query: QueryResult<OutletList>;
}

/** For an owner or a manager. Every screen shares the selection, and it survives a restart. */
export function useSelectedOutlet(): OutletSelection {
  const dispatch = useAppDispatch();
  const selectedOutletId = useAppSelector(selectSelectedOutletId);
  const query = useListOutletsQuery(useMembership().businessId);
  const outlets = getQueryData<OutletList>(query)?.outlets ?? [];

  return {
    outlet: outlets.find(({ id }) => id === selectedOutletId) ?? outlets[0],
    outlets,
    selectOutlet: (outletId) => dispatch(outletSelected(outletId)),
    query,
  };
}
