import type { StandingRow } from '@crosscourt/domain';

/** "+4", "0" or "−2". */
export function formatDifference(difference: number): string {
  if (difference === 0) return '0';
  return `${difference > 0 ? '+' : '−'}${Math.abs(difference)}`;
}

/** Returns the row that `row` was compared with head-to-head. Such rows are consecutive, winner first. */
export function findHeadToHeadOpponent(row: StandingRow, tiedRows: StandingRow[]): StandingRow | undefined {
  const pairedRows = tiedRows.filter(({ tiebreak }) => tiebreak === 'headToHead');
  const index = pairedRows.indexOf(row);
  if (index === -1) return undefined;
  return pairedRows[index % 2 === 0 ? index + 1 : index - 1];
}

/** Says why `row` has its position among `tiedRows`. `opponentName` is that of its head-to-head opponent. */
export function describeTiebreak(row: StandingRow, tiedRows: StandingRow[], opponentName: string): string {
  const opponentRow = findHeadToHeadOpponent(row, tiedRows);
  if (opponentRow) {
    const isWinner = tiedRows.indexOf(row) < tiedRows.indexOf(opponentRow);
    return `Head-to-head: ${isWinner ? 'beat' : 'lost to'} ${opponentName}`;
  }

  if (row.tiebreak === 'setDifference') return `Set difference ${formatDifference(row.setDifference)}`;
  if (row.tiebreak === 'gameDifference')
    return `Level on sets. Game difference ${formatDifference(row.gameDifference)}`;
  return 'Level on sets and games, so placed by seed';
}
