import type { ReactElement } from 'react';

import { QuerySectionListScreen, type QuerySectionListScreenProps } from './QuerySectionListScreen';

interface QueryListScreenProps<Data, Item> extends Omit<
  QuerySectionListScreenProps<Data, Item>,
  'getSections'
> {
  getItems: (data: Data) => readonly Item[];
  listTitle?: string;
}

export function QueryListScreen<Data, Item>({
  getItems,
  listTitle,
  ...screenProps
}: QueryListScreenProps<Data, Item>): ReactElement {
  return (
    <QuerySectionListScreen
      {...screenProps}
      getSections={(data) => [{ key: 'items', title: listTitle, data: getItems(data) }]}
    />
  );
}
