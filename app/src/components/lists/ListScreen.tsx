import type { ReactElement } from 'react';

import { SectionListScreen, type SectionListScreenProps } from './SectionListScreen';

interface ListScreenProps<Item> extends Omit<SectionListScreenProps<Item>, 'sections'> {
  items: readonly Item[];
  listTitle?: string;
}

/** A screen whose virtualised rows look like one grouped card. */
export function ListScreen<Item>({
  items,
  listTitle,
  ...screenProps
}: ListScreenProps<Item>): ReactElement {
  return (
    <SectionListScreen
      {...screenProps}
      sections={[{ key: 'items', title: listTitle, data: items }]}
    />
  );
}
