import { type RefObject, useRef, useState } from 'react';
import type { LayoutChangeEvent, NativeScrollEvent, NativeSyntheticEvent, ScrollView } from 'react-native';

import {
  type BracketMetrics,
  type BracketViewport,
  type FixturePosition,
  getBracketHeight,
  getFixtureCenterY,
} from './bracketLayout';

interface BracketScroll {
  viewport: BracketViewport;
  measureHeader: (event: LayoutChangeEvent) => void;
  trackVerticalScroll: (event: NativeSyntheticEvent<NativeScrollEvent>) => void;
  trackHorizontalOffset: (offset: number) => void;
  applyPendingOffset: () => void;
  scrollToRound: (roundIndex: number) => void;
  scrollToFixture: (fixture: FixturePosition) => void;
}

/** Tracks the part of the bracket in view, and keeps the same branch in view when the bracket's height changes. */
export function useBracketScroll(
  metrics: BracketMetrics,
  verticalRef: RefObject<ScrollView | null>,
  horizontalRef: RefObject<ScrollView | null>,
): BracketScroll {
  const [roundIndex, setRoundIndex] = useState(0);
  const [rowIndex, setRowIndex] = useState(0);
  const headerHeight = useRef(0);
  /** The vertical offset below the header, as a fraction of the bracket's height. */
  const offsetFraction = useRef(0);
  /** True from a change of height until the scroll view has measured it. Offsets in between are stale. */
  const isOffsetPending = useRef(false);

  const bracketHeight = getBracketHeight(metrics, roundIndex);
  const lastRoundIndex = metrics.roundCount - 1;

  function scrollToOffset(offset: number): void {
    verticalRef.current?.scrollTo({ y: headerHeight.current + offset, animated: false });
  }

  function showRound(nextRoundIndex: number): void {
    const nextHeight = getBracketHeight(metrics, nextRoundIndex);
    if (nextHeight !== bracketHeight) isOffsetPending.current = true;
    setRoundIndex(nextRoundIndex);
    setRowIndex(Math.floor((offsetFraction.current * nextHeight) / metrics.rowHeight));
  }

  return {
    viewport: { roundIndex, rowIndex },
    measureHeader({ nativeEvent }) {
      headerHeight.current = nativeEvent.layout.height;
    },
    trackVerticalScroll({ nativeEvent }) {
      if (isOffsetPending.current) return;
      const offset = Math.max(0, nativeEvent.contentOffset.y - headerHeight.current);
      offsetFraction.current = offset / bracketHeight;
      setRowIndex(Math.floor(offset / metrics.rowHeight));
    },
    trackHorizontalOffset(offset) {
      const nearestIndex = Math.round(offset / metrics.columnWidth);
      const nextRoundIndex = Math.max(0, Math.min(nearestIndex, lastRoundIndex));
      if (nextRoundIndex !== roundIndex) showRound(nextRoundIndex);
    },
    applyPendingOffset() {
      if (isOffsetPending.current && offsetFraction.current > 0)
        scrollToOffset(offsetFraction.current * bracketHeight);
      isOffsetPending.current = false;
    },
    scrollToRound(nextRoundIndex) {
      horizontalRef.current?.scrollTo({ x: nextRoundIndex * metrics.columnWidth, animated: true });
    },
    scrollToFixture(fixture) {
      const offset = Math.max(
        0,
        getFixtureCenterY(metrics, fixture.roundIndex, fixture) - 2 * metrics.rowHeight,
      );
      offsetFraction.current = offset / getBracketHeight(metrics, fixture.roundIndex);
      showRound(fixture.roundIndex);
      scrollToOffset(offset);
      horizontalRef.current?.scrollTo({ x: fixture.roundIndex * metrics.columnWidth, animated: false });
    },
  };
}
