import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import type { ReactElement, ReactNode } from 'react';
import type { ListRenderItemInfo } from 'react-native';

import type { QueryState } from '../../hooks/useLiveQuery';
import { ListCardCell } from '../ListCard';
import { SheetFrame, SheetTitle } from './SheetFrame';
import { FooterBar } from '../screen/Footer';
import { Toolbar } from '../screen/ScreenHeader';
import { useContentStyle } from '../screen/useContentStyle';
import { QueryPlaceholder } from '../states/QueryBoundary';
import { ListSkeleton } from '../states/Skeleton';

const SNAP_POINTS = ['100%'];

interface ListSheetProps<Item> {
  title: string;
  query: QueryState<readonly Item[]> & { loadMore?: () => void };
  renderItem: (item: Item) => ReactElement;
  empty: ReactElement | null;
  /** Stays above the list, such as a `SearchField`. */
  header?: ReactNode;
  /** Stays below the list, such as a confirming `Button`. */
  footer?: ReactNode;
}

/** A full-height sheet with a virtualized list of rows. */
export function ListSheet<Item extends { id: string }>({
  title,
  query,
  renderItem,
  empty,
  header,
  footer,
}: ListSheetProps<Item>): ReactElement {
  const contentStyle = useContentStyle();
  const items = query.data ?? [];

  function renderCell({ item, index }: ListRenderItemInfo<Item>): ReactElement {
    return (
      <ListCardCell isFirst={index === 0} isLast={index === items.length - 1}>
        {renderItem(item)}
      </ListCardCell>
    );
  }

  return (
    <SheetFrame snapPoints={SNAP_POINTS} enableDynamicSizing={false} keyboardBehavior="extend">
      <Toolbar>
        <SheetTitle title={title} />
        {header}
      </Toolbar>
      <BottomSheetFlatList
        data={items}
        renderItem={renderCell}
        ListEmptyComponent={
          query.data === undefined ? <QueryPlaceholder query={query} skeleton={<ListSkeleton />} /> : empty
        }
        onEndReached={query.loadMore}
        onEndReachedThreshold={0.5}
        windowSize={3}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={contentStyle}
      />
      {footer ? <FooterBar>{footer}</FooterBar> : null}
    </SheetFrame>
  );
}
