import { useIsFocused } from '@react-navigation/native';
import { useState, useSyncExternalStore } from 'react';

import { getQueryData, type QueryResult } from '../components/query';
import { useDevice } from '../device/DeviceProvider';

interface QueryOptions {
  pollingInterval?: number;
}

type QueryHook<Arg, Data> = (
  arg: Arg,
  options: QueryOptions & { skip: boolean },
) => QueryResult<Data>;

/**
 * Runs a large read only while its screen is focused and the app is in the foreground, so that live
 * updates cost no mobile data at other times. Each return to the screen fetches it again.
 */
export function useVisibleQuery<Arg, Data>(
  useQuery: QueryHook<Arg, Data>,
  arg: Arg,
  options: QueryOptions = {},
): QueryResult<Data> {
  const { appState } = useDevice();
  const isForeground = useSyncExternalStore(appState.subscribe, appState.isForeground);
  const isFocused = useIsFocused();
  const query = useQuery(arg, { ...options, skip: !isForeground || !isFocused });

  // A skipped read has no data. Keeping the last response keeps the rows and the scroll position.
  const argKey = JSON.stringify(arg);
  const [previous, setPrevious] = useState<{ argKey?: string; data?: Data }>({});
  const keepsData = previous.argKey === argKey && (query.isUninitialized || query.isFetching);
  const data = getQueryData(query) ?? (keepsData ? previous.data : undefined);
  if (data !== previous.data) {
    setPrevious({ argKey, data });
  }

  return { ...query, currentData: data };
}
