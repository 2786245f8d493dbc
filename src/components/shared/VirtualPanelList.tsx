import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Column, spacing } from '@/design-system';
import { useRefreshControl } from '@/hooks/useRefreshControl';
import { PanelSegment } from './Panel';

interface VirtualPanelListProps<Item> {
  items: Item[];
  renderItem: (item: Item, index: number) => ReactElement;
  header?: ReactNode;
  footer?: ReactNode;
  /** A `MessageView`. */
  empty?: ReactElement;
  onRefresh?: () => PromiseLike<unknown>;
}

/** A virtualized `PanelList` of loaded items. Its `Screen` or `Sheet` has `isScrollable={false}`. */
export function VirtualPanelList<Item extends { id: string }>({
  items,
  renderItem,
  header,
  footer,
  empty,
  onRefresh,
}: VirtualPanelListProps<Item>): ReactElement {
  const refreshControl = useRefreshControl(onRefresh);
  return (
    <FlashList
      data={items}
      keyExtractor={({ id }) => id}
      renderItem={({ item, index }) => (
        <PanelSegment isFirst={index === 0} isLast={index === items.length - 1}>
          {renderItem(item, index)}
        </PanelSegment>
      )}
      refreshControl={refreshControl}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
      ListHeaderComponent={header ? <Column style={styles.header}>{header}</Column> : null}
      ListFooterComponent={footer ? <Column style={styles.footer}>{footer}</Column> : null}
      ListEmptyComponent={empty}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.lg },
  header: { paddingBottom: spacing.lg },
  footer: { paddingTop: spacing.lg },
});
