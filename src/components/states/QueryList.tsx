import {FlashList, type FlashListRef} from '@shopify/flash-list';
import {useEffect, useRef, type ReactElement} from 'react';
import {View} from 'react-native';
import {useBottomInset} from '../../hooks/useBottomInset';
import {useIsInSheet} from '../../hooks/useIsInSheet';
import {useIsOnline} from '../../hooks/useIsOnline';
import {usePullToRefresh} from '../../hooks/usePullToRefresh';
import RowCell from '../primitives/RowCell';
import SheetScrollView from '../sheets/SheetScrollView';
import RowsSkeleton from '../skeleton/RowsSkeleton';
import NextPageStatus from './NextPageStatus';
import {getVisibleData, type QueryState} from './queryData';
import QueryFallback from './QueryFallback';

// Keeps the last item clear of a floating button.
const BOTTOM_PADDING = 88;

export interface ListQueryState<Item> extends QueryState<Item[]> {
  hasNextPage?: boolean;
  fetchNextPage?(options: {cancelRefetch: boolean}): Promise<unknown>;
}

interface QueryListProps<Item> {
  query: ListQueryState<Item>;
  renderItem: (item: Item, index: number) => ReactElement;
  /** `rows` share one card. `cards` draw their own. */
  variant?: 'rows' | 'cards';
  /** Consecutive rows of one group share a card. */
  getGroup?: (item: Item) => string;
  /** Scrolls with the list, and stays while it is loading or empty. */
  header?: ReactElement;
  emptyState: ReactElement | null;
  skeleton?: ReactElement;
  /** The list scrolls to its top when this changes. */
  scrollResetKey?: string;
}

/** A virtualised, paged list with pull to refresh and the loading, empty, error and offline states. */
export default function QueryList<Item extends {id: string}>({
  query,
  renderItem,
  variant = 'rows',
  getGroup,
  header,
  emptyState,
  skeleton = <RowsSkeleton />,
  scrollResetKey,
}: QueryListProps<Item>): ReactElement {
  const isOnline = useIsOnline();
  const isInSheet = useIsInSheet();
  const refreshProps = usePullToRefresh(query.refetch);
  const items = getVisibleData(query);
  const listRef = useRef<FlashListRef<Item>>(null);
  const isAwaitingItems = items?.length === 0 && query.hasNextPage;

  // A caller may filter out every loaded item, and FlashList reports no end for an empty list.
  useEffect(() => {
    if (isAwaitingItems && isOnline && !query.error) {
      void query.fetchNextPage?.({cancelRefetch: false});
    }
  }, [isAwaitingItems, isOnline, query]);

  useEffect(() => {
    if (scrollResetKey !== undefined) {
      listRef.current?.scrollToTop({animated: false});
    }
  }, [scrollResetKey]);

  const fetchNextPage = (): unknown => query.hasNextPage && query.fetchNextPage?.({cancelRefetch: false});

  function renderCell({item, index}: {item: Item; index: number}): ReactElement {
    if (variant === 'cards') {
      return <View className="pb-3">{renderItem(item, index)}</View>;
    }
    const isInSameGroup = (other: Item | undefined): boolean =>
      other !== undefined && getGroup?.(other) === getGroup?.(item);
    const isFirst = !isInSameGroup(items?.[index - 1]);
    return (
      <View className={isFirst && index > 0 ? 'pt-2' : 'pt-0'}>
        <RowCell isFirst={isFirst} isLast={!isInSameGroup(items?.[index + 1])}>
          {renderItem(item, index)}
        </RowCell>
      </View>
    );
  }

  return (
    <FlashList
      ref={listRef}
      data={items ?? []}
      keyExtractor={item => item.id}
      getItemType={getGroup}
      renderItem={renderCell}
      ListHeaderComponent={header && <View className="gap-3 pb-3">{header}</View>}
      ListEmptyComponent={items && !isAwaitingItems ? emptyState : <QueryFallback query={query} skeleton={skeleton} />}
      ListFooterComponent={
        query.hasNextPage && items?.length ? (
          <NextPageStatus hasFailed={Boolean(query.error)} onRetry={fetchNextPage} />
        ) : null
      }
      onEndReached={fetchNextPage}
      {...(isInSheet ? {renderScrollComponent: SheetScrollView} : refreshProps)}
      maintainVisibleContentPosition={{disabled: true}}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={{flexGrow: 1, padding: 12, paddingBottom: useBottomInset() + BOTTOM_PADDING}}
    />
  );
}
