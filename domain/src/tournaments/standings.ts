import {
  calculateEntryRecord,
  type EntryRecord,
  getResultLoserId,
  getResultWinnerId,
  type RoundRobinResult,
} from './entryRecords';
import type { Tournament } from './types';
import { removeDuplicates, sortByKey, type Sport } from '../common';

const DIFFERENCE_FIELDS = ['setDifference', 'gameDifference'] as const;
type DifferenceField = (typeof DIFFERENCE_FIELDS)[number];

type StandingTiebreak = DifferenceField | 'headToHead' | 'seed';

export interface StandingRow extends EntryRecord {
  /** The criterion that fixed this row's position among entries with as many wins. Null without a tie. */
  tiebreak: StandingTiebreak | null;
}

/** Groups `records` by `field`, highest value first. Each group keeps the order of `records`. */
function groupByField(records: EntryRecord[], field: DifferenceField | 'winCount'): EntryRecord[][] {
  const values = sortByKey(removeDuplicates(records.map((record) => record[field])), (value) => -value);
  return values.map((value) => records.filter((record) => record[field] === value));
}

function findHeadToHeadResult(
  records: EntryRecord[],
  results: readonly RoundRobinResult[],
): RoundRobinResult | undefined {
  const entryIds = records.map(({ entryId }) => entryId);
  return results.find(
    (result) => entryIds.includes(getResultWinnerId(result)) && entryIds.includes(getResultLoserId(result)),
  );
}

function buildRows(records: EntryRecord[], tiebreak: StandingTiebreak | null): StandingRow[] {
  return records.map((record) => ({ ...record, tiebreak }));
}

/** Orders two or more tied `records`, which are in seed order. Two that have not met skip head-to-head. */
function breakTie(
  records: EntryRecord[],
  results: readonly RoundRobinResult[],
  [field, ...remainingFields]: readonly DifferenceField[],
): StandingRow[] {
  const headToHeadResult = records.length === 2 ? findHeadToHeadResult(records, results) : undefined;
  if (headToHeadResult) {
    const winnerId = getResultWinnerId(headToHeadResult);
    const orderedRecords = sortByKey(records, ({ entryId }) => (entryId === winnerId ? 0 : 1));
    return buildRows(orderedRecords, 'headToHead');
  }
  if (field === undefined) return buildRows(records, 'seed');

  return groupByField(records, field).flatMap((group) =>
    group.length === 1 ? buildRows(group, field) : breakTie(group, results, remainingFields),
  );
}

/** Returns the round-robin table, best first. `entryIds` are in seed order. */
export function calculateStandings(
  entryIds: readonly string[],
  results: readonly RoundRobinResult[],
  sport: Sport = 'tennis',
): StandingRow[] {
  const records = entryIds.map((entryId) => calculateEntryRecord(entryId, results, sport));

  return groupByField(records, 'winCount').flatMap((group) =>
    group.length === 1 ? buildRows(group, null) : breakTie(group, results, DIFFERENCE_FIELDS),
  );
}

export function calculateTournamentStandings({ entries, fixtures, sport }: Tournament): StandingRow[] {
  const entryIds = entries.map(({ id }) => id);
  const results = fixtures.flatMap(({ entryAId, entryBId, result }) =>
    entryAId !== null && entryBId !== null && result ? [{ entryAId, entryBId, ...result }] : [],
  );
  return calculateStandings(entryIds, results, sport);
}
