import { FlashList } from '@shopify/flash-list';
import { noop } from 'es-toolkit/function';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import type { Loadable, PagedLoadable } from '@/hooks/core/loadable';
import { ErrorBanner } from './Banner';
import { EmptyState, type EmptyStateProps } from './EmptyState';
import { SCROLL_KEYBOARD_PROPS } from './keyboardProps';
import { LoadableView } from './LoadableView';
import { Spinner } from './Spinner';

interface ListProps<T> {
  /** Local items, or server data with its loading state. */
  source: T[] | Loadable<T[]> | PagedLoadable<T>;
  renderItem(item: T, index: number): ReactElement;
  empty: EmptyStateProps;
  /** Scrolls with the items. */
  header?: ReactNode;
  footer?: ReactNode;
}

function toPagedLoadable<T>(source: ListProps<T>['source']): PagedLoadable<T> {
  const loadable = Array.isArray(source) ? { data: source, error: null, reload: noop } : source;
  return { hasMore: false, loadMore: noop, ...loadable };
}

/** A virtualized, paged list with every state. It fills a `Page` with `layout="fill"`. */
export function List<T extends { id: string }>({
  source,
  renderItem,
  empty,
  header,
  footer,
}: ListProps<T>): ReactNode {
  const items = toPagedLoadable(source);
  const hasItems = Boolean(items.data?.length);

  return (
    <FlashList
      data={items.data}
      keyExtractor={(item) => item.id}
      renderItem={({ item, index }) => <View className="px-4 pb-3">{renderItem(item, index)}</View>}
      onEndReached={items.loadMore}
      {...SCROLL_KEYBOARD_PROPS}
      maintainVisibleContentPosition={{ disabled: true }}
      ListHeaderComponent={header ? <View className="gap-4 px-4 pb-4">{header}</View> : null}
      ListEmptyComponent={
        <View className="px-4">
          <LoadableView source={items}>{() => <EmptyState {...empty} />}</LoadableView>
        </View>
      }
      ListFooterComponent={
        <View className="gap-4 px-4 pb-4">
          {hasItems && <ErrorBanner error={items.error} onRetry={items.reload} />}
          {hasItems && items.hasMore && !items.error && <Spinner />}
          {footer}
        </View>
      }
    />
  );
}
