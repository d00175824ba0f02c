import type { ReactElement, ReactNode } from 'react';
import { SectionList, StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { LoadingState } from '../feedback/LoadingState';
import { Backdrop } from '../layout/Backdrop';
import type { ScreenProps } from '../layout/Screen';
import { ScreenFooter } from '../layout/ScreenFooter';
import { ScreenHeader } from '../layout/ScreenHeader';
import { useScrollProps } from '../layout/useScrollProps';
import { GroupedCell } from './GroupedCell';
import { SectionTitle } from './SectionTitle';

// Enough rows to fill a tall phone on the first frame.
const INITIAL_ROW_COUNT = 20;

export interface ListSection<Item> {
  key: string;
  title?: string;
  data: readonly Item[];
}

export interface SectionListScreenProps<Item> extends Omit<
  ScreenProps,
  'children' | 'isCentered' | 'isScrollable'
> {
  /** A section with no items is not shown. */
  sections: readonly ListSection<Item>[];
  getKey: (item: Item) => string;
  renderItem: (item: Item) => ReactNode;
  /** Content that scrolls above the rows. */
  listHeader?: ReactNode;
  /** Content that scrolls below the rows. */
  listFooter?: ReactNode;
  /** Shown when there are no rows: an empty, loading or error state. */
  emptyState?: ReactNode;
  onEndReached?: () => unknown;
  isLoadingMore?: boolean;
}

export function SectionListScreen<Item>({
  sections,
  getKey,
  renderItem,
  listHeader,
  listFooter,
  emptyState,
  onEndReached,
  isLoadingMore,
  footer,
  onRefresh,
  ...headerProps
}: SectionListScreenProps<Item>): ReactElement {
  const scrollProps = useScrollProps({ hasFooter: Boolean(footer), onRefresh });

  return (
    <Backdrop>
      <ScreenHeader {...headerProps} />
      <SectionList<Item, ListSection<Item>>
        {...scrollProps}
        sections={sections.filter((section) => section.data.length > 0)}
        keyExtractor={getKey}
        renderItem={({ item, index, section }) => (
          <GroupedCell index={index} rowCount={section.data.length}>
            {renderItem(item)}
          </GroupedCell>
        )}
        renderSectionHeader={renderSectionHeader}
        ListHeaderComponent={listHeader ? <View style={styles.block}>{listHeader}</View> : null}
        ListEmptyComponent={<View style={styles.emptyState}>{emptyState}</View>}
        ListFooterComponent={
          <View style={styles.block}>
            {isLoadingMore && <LoadingState />}
            {listFooter}
          </View>
        }
        onEndReached={() => onEndReached?.()}
        initialNumToRender={INITIAL_ROW_COUNT}
        stickySectionHeadersEnabled={false}
        keyboardDismissMode="on-drag"
      />
      <ScreenFooter>{footer}</ScreenFooter>
    </Backdrop>
  );
}

function renderSectionHeader({ section }: { section: { title?: string } }): ReactElement | null {
  if (!section.title) return null;

  return (
    <View style={styles.sectionHeader}>
      <SectionTitle title={section.title} />
    </View>
  );
}

const styles = StyleSheet.create({
  block: { gap: spacing.gap, paddingBottom: spacing.gap },
  sectionHeader: { paddingBottom: 7 },
  emptyState: { flexGrow: 1 },
});
