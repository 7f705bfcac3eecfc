import type { Fixture } from '@crosscourt/domain';

export const COLUMN_GAP = 28;
const ROW_GAP = 14;
const MIN_CARD_WIDTH = 196;
const CARD_WIDTH_RATIO = 0.53;
const CARD_HEIGHT = 80;
/** The last three rounds have at most four rows, so they share one layout. */
export const CLOSING_ROUND_COUNT = 3;
const OVERSCAN_ROW_COUNT = 2;

export type FixturePosition = Pick<Fixture, 'roundIndex' | 'indexInRound'>;

export interface BracketMetrics {
  roundCount: number;
  cardWidth: number;
  cardHeight: number;
  columnWidth: number;
  rowHeight: number;
  visibleRowCount: number;
}

/** The round at the left edge of the screen, and the row at its top. */
export interface BracketViewport {
  roundIndex: number;
  rowIndex: number;
}

export function calculateBracketMetrics(
  roundCount: number,
  window: { width: number; height: number; fontScale: number },
): BracketMetrics {
  const preferredWidth = Math.max(MIN_CARD_WIDTH * window.fontScale, window.width * CARD_WIDTH_RATIO);
  const cardWidth = Math.round(Math.min(preferredWidth, window.width - 3 * COLUMN_GAP));
  const rowHeight = CARD_HEIGHT + ROW_GAP;

  return {
    roundCount,
    cardWidth,
    cardHeight: CARD_HEIGHT,
    columnWidth: cardWidth + COLUMN_GAP,
    rowHeight,
    visibleRowCount: Math.ceil(window.height / rowHeight),
  };
}

/**
 * Returns the round whose fixtures take one row each while `leftRoundIndex` is at the left edge. With one
 * fixed layout, the semi-finals of 128 entries would be 32 rows apart.
 */
export function getPackedRoundIndex({ roundCount }: BracketMetrics, leftRoundIndex: number): number {
  return Math.max(0, Math.min(leftRoundIndex, roundCount - CLOSING_ROUND_COUNT));
}

export function getBracketHeight(metrics: BracketMetrics, leftRoundIndex: number): number {
  return 2 ** (metrics.roundCount - 1 - getPackedRoundIndex(metrics, leftRoundIndex)) * metrics.rowHeight;
}

/** Returns the vertical centre of a fixture's card, which is midway between the two that lead to it. */
export function getFixtureCenterY(
  metrics: BracketMetrics,
  leftRoundIndex: number,
  { roundIndex, indexInRound }: FixturePosition,
): number {
  const rowSpan = 2 ** Math.max(0, roundIndex - getPackedRoundIndex(metrics, leftRoundIndex));
  return (indexInRound + 0.5) * rowSpan * metrics.rowHeight;
}

/** Returns true if the fixture is on screen or about to be. Only these are mounted and load their players. */
export function isFixtureInViewport(
  metrics: BracketMetrics,
  viewport: BracketViewport,
  fixture: FixturePosition,
): boolean {
  // A scroll view stops at the end of its content, so the top row is at least one screen above the last.
  const rowCount = getBracketHeight(metrics, viewport.roundIndex) / metrics.rowHeight;
  const topRowIndex = Math.min(viewport.rowIndex, rowCount - metrics.visibleRowCount);

  const columnOffset = fixture.roundIndex - viewport.roundIndex;
  const rowOffset =
    getFixtureCenterY(metrics, viewport.roundIndex, fixture) / metrics.rowHeight - topRowIndex;

  const isColumnInView = columnOffset >= -1 && columnOffset <= 2;
  return (
    isColumnInView &&
    rowOffset >= -OVERSCAN_ROW_COUNT &&
    rowOffset <= metrics.visibleRowCount + OVERSCAN_ROW_COUNT
  );
}
