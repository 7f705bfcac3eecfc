import type { ReactElement, ReactNode, Ref } from 'react';
import { FlatList, View } from 'react-native';

import type { QueryState } from '../../hooks/useLiveQuery';
import { SPACING } from '../../theme/layout';
import { Column } from '../Layout';
import { ListCardCell } from '../ListCard';
import { useContentStyle } from './useContentStyle';
import { QueryPlaceholder } from '../states/QueryBoundary';
import { ListSkeleton } from '../states/Skeleton';

interface PagedListProps<Item> {
  query: QueryState<readonly Item[]> & { loadMore?: () => void };
  renderItem: (item: Item, index: number) => ReactElement;
  /** Shown when the list has loaded and has no items; usually an `EmptyState`. */
  empty: ReactElement | null;
  skeleton?: ReactElement;
  header?: ReactNode;
  /** Draws the rows as one card. Otherwise each item is its own card. */
  isGrouped?: boolean;
  hasFloatingButton?: boolean;
  ref?: Ref<FlatList<Item>>;
}

/** A virtualized list with its loading, error, offline and empty states, which loads more at its end. */
export function PagedList<Item extends { id: string }>({
  query,
  renderItem,
  empty,
  skeleton = <ListSkeleton />,
  header,
  isGrouped = false,
  hasFloatingButton,
  ref,
}: PagedListProps<Item>): ReactElement {
  const contentStyle = useContentStyle(hasFloatingButton);
  const items = query.data ?? [];

  function renderCell({ item, index }: { item: Item; index: number }): ReactElement {
    if (!isGrouped) return <View style={{ marginBottom: SPACING.gap }}>{renderItem(item, index)}</View>;
    return (
      <ListCardCell isFirst={index === 0} isLast={index === items.length - 1}>
        {renderItem(item, index)}
      </ListCardCell>
    );
  }

  return (
    <FlatList
      ref={ref}
      data={items}
      renderItem={renderCell}
      ListHeaderComponent={header ? <Column style={{ marginBottom: SPACING.gap }}>{header}</Column> : null}
      ListEmptyComponent={
        query.data === undefined ? <QueryPlaceholder query={query} skeleton={skeleton} /> : empty
      }
      onEndReached={query.loadMore}
      onEndReachedThreshold={0.5}
      windowSize={3}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={contentStyle}
    />
  );
}
