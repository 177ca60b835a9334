import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, type ReactNode, useEffect, useRef } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { spacing } from '../theme/metrics';
import { useTheme } from '../theme/theme';
import { Button } from './Button';
import { EmptyState, type EmptyStateProps } from './EmptyState';
import { Refresh, SearchStatus } from './icons';
import { ListCell } from './ListCell';
import { QueryContent } from './QueryContent';
import { useContentInsets } from './useContentInsets';
import { useRefreshControl } from './useRefreshControl';

interface ListProps<Item> {
  /** Undefined until the first load succeeds. */
  items: readonly Item[] | undefined;
  renderItem(item: Item, index: number): ReactNode;
  keyExtractor(item: Item): string;
  getItemType?(item: Item): string;
  error?: unknown;
  /** Serves both pull to refresh and Retry. */
  onRefresh(): unknown;
  /** Pass it only while there is a next page. */
  onEndReached?(): unknown;
  isLoadingNextPage?: boolean;
  empty: EmptyStateProps;
  /** Pass it only while a search or filter is set. */
  onClearFilters?(): void;
  header?: ReactNode;
  footer?: ReactNode;
  /** The list scrolls to the top when this changes. */
  scrollResetKey?: string;
}

// FlashList would otherwise scroll past a row that is inserted at the top.
const SCROLL_ANCHORING = { disabled: true };

function NoMatchState({ onClear }: { onClear(): void }): ReactElement {
  return (
    <EmptyState
      icon={SearchStatus}
      tone="neutral"
      title="No matches"
      message="Nothing fits this search or these filters."
      action={{ label: 'Clear filters', variant: 'secondary', onPress: onClear }}
    />
  );
}

export function List<Item>({
  items,
  renderItem,
  error,
  onRefresh,
  onEndReached,
  isLoadingNextPage = false,
  empty,
  onClearFilters,
  header,
  footer,
  scrollResetKey,
  ...listProps
}: ListProps<Item>): ReactElement {
  const { colors } = useTheme();
  const contentInsets = useContentInsets();
  const refreshControl = useRefreshControl(onRefresh);
  const listRef = useRef<FlashListRef<Item>>(null);
  useScrollToTop(listRef);
  useEffect(() => listRef.current?.scrollToTop({ animated: false }), [scrollResetKey]);
  const canRetryNextPage = Boolean(error) && Boolean(items?.length) && !isLoadingNextPage;

  return (
    <FlashList
      {...listProps}
      ref={listRef}
      CellRendererComponent={ListCell}
      data={items}
      renderItem={({ item, index }) => <View style={styles.cell}>{renderItem(item, index)}</View>}
      onEndReached={onEndReached}
      onEndReachedThreshold={1}
      refreshControl={refreshControl}
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={{ ...contentInsets, paddingTop: spacing.xs }}
      ListHeaderComponent={header ? <View style={styles.cell}>{header}</View> : null}
      ListEmptyComponent={
        <View style={styles.cell}>
          <QueryContent data={items} error={error} onRetry={onRefresh}>
            {() =>
              onClearFilters ? <NoMatchState onClear={onClearFilters} /> : <EmptyState {...empty} />
            }
          </QueryContent>
        </View>
      }
      ListFooterComponent={
        <View style={styles.footer}>
          {isLoadingNextPage && (
            <ActivityIndicator aria-label="Loading more" color={colors.accent} />
          )}
          {canRetryNextPage && onEndReached && (
            <Button label="Load more" variant="text" icon={Refresh} onPress={onEndReached} />
          )}
          {footer}
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  cell: { gap: spacing.md, paddingBottom: spacing.md },
  footer: { gap: spacing.md },
});
