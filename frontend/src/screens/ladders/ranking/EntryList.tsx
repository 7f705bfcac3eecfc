import type { LadderEntry } from '@crosscourt/domain';
import { type ReactElement, useEffect, useRef, useState } from 'react';
import { type FlatList, type ListRenderItemInfo, useWindowDimensions, View } from 'react-native';
import Animated, { LinearTransition } from 'react-native-reanimated';

import { ListCardCell } from '../../../components/ListCard';
import { useContentStyle } from '../../../components/screen/useContentStyle';
import { MAX_FONT_SCALE, TEXT_STYLES } from '../../../theme/typography';

const ROW_TEXT_HEIGHT = TEXT_STYLES.bodyStrong.lineHeight + TEXT_STYLES.caption.lineHeight;
const ROW_PADDING = 22;
const CELL_BORDER_WIDTH = 1;
/** The least height that the header, hero card and tabs take from the window. */
const MIN_RESERVED_HEIGHT = 220;
/** Set once the list has scrolled, so that only the scroll position decides which rows are rendered. */
const NO_INITIAL_WINDOW = { initialScrollIndex: 0, initialNumToRender: 0 };
/** Reanimated skips the transition when the system asks for reduced motion. */
const ROW_TRANSITION = LinearTransition.duration(400);

interface EntryListProps {
  entries: readonly LadderEntry[];
  /** The row to keep in sight, with one row below it. By default the list stays at its top. */
  focusIndex?: number;
  renderEntry: (entry: LadderEntry, position: number) => ReactElement;
}

/** Each rendered row reads its players' documents, so the list renders little beyond what is visible. */
export function EntryList({ entries, focusIndex = -1, renderEntry }: EntryListProps): ReactElement {
  const contentStyle = useContentStyle();
  const { height: windowHeight, fontScale } = useWindowDimensions();
  const listRef = useRef<FlatList<LadderEntry>>(null);
  // An overestimate until the first layout: FlatList stalls on an initial index that it cannot scroll to.
  const [listHeight, setListHeight] = useState(windowHeight - MIN_RESERVED_HEIGHT);
  const [isContentMeasured, setIsContentMeasured] = useState(false);
  // After a drag the list stays where the viewer put it, until `focusIndex` changes.
  const [focusIndexAtDrag, setFocusIndexAtDrag] = useState<number | null>(null);

  const rowHeight = Math.ceil(ROW_TEXT_HEIGHT * Math.min(fontScale, MAX_FONT_SCALE)) + ROW_PADDING;
  const cellHeight = rowHeight + CELL_BORDER_WIDTH;
  const focusOffset = Math.max(0, (focusIndex + 2) * cellHeight - listHeight);
  const maxOffset = Math.max(0, entries.length * cellHeight - listHeight);
  const [initialWindow, setInitialWindow] = useState({
    initialScrollIndex: Math.floor(Math.min(focusOffset, maxOffset) / cellHeight),
    initialNumToRender: Math.ceil(listHeight / cellHeight) + 1,
  });
  const hasPairs = entries[0]?.playerIds.length === 2;
  const isFollowingFocus = isContentMeasured && focusIndexAtDrag !== focusIndex;

  useEffect(() => {
    if (isFollowingFocus) listRef.current?.scrollToOffset({ offset: focusOffset, animated: false });
  }, [isFollowingFocus, focusOffset]);

  function renderCell({ item, index }: ListRenderItemInfo<LadderEntry>): ReactElement {
    return (
      <ListCardCell isFirst={index === 0} isLast={index === entries.length - 1}>
        <View style={{ height: index === 0 ? rowHeight - CELL_BORDER_WIDTH : rowHeight }}>
          {renderEntry(item, index + 1)}
        </View>
      </ListCardCell>
    );
  }

  return (
    <Animated.FlatList
      ref={listRef}
      data={entries}
      renderItem={renderCell}
      getItemLayout={(_, index) => ({ index, length: cellHeight, offset: index * cellHeight })}
      {...initialWindow}
      windowSize={hasPairs ? 1.2 : 2}
      itemLayoutAnimation={ROW_TRANSITION}
      onLayout={({ nativeEvent }) => setListHeight(nativeEvent.layout.height || listHeight)}
      onContentSizeChange={() => setIsContentMeasured(true)}
      onScroll={() => setInitialWindow(NO_INITIAL_WINDOW)}
      onScrollBeginDrag={() => setFocusIndexAtDrag(focusIndex)}
      contentContainerStyle={contentStyle}
    />
  );
}
