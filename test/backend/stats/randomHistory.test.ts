/**
 * @jest-environment ./test/support/timeZoneEnvironment.js
 * @jest-environment-options {"timeZone": "Pacific/Auckland"}
 */
import { calculateSportStats, MINUTE_MS } from '@crosscourt/domain';
import fc from 'fast-check';

import { calculateExpectedStats, formatLocalDate } from './calculateExpectedStats';
import { saveHealthValues } from '../../support/health';
import { buildMatch, buildPractice } from '../../support/matches';
import { connectPlayers, createId, createPlayer, readCollection } from '../../support/server';

const ACTIVITY_COUNT = 48;
const SEED = 5;
const NOW = Date.parse('2026-01-30T20:00+13:00');
const FIRST_DATES = { '30_days': '2026-01-01', '90_days': '2025-11-02', '1_year': '2025-01-31', all: '' };
const MONTH_STARTS = [
  '2025-01-01T00:00+13:00',
  '2025-07-01T00:00+12:00',
  '2025-12-01T00:00+13:00',
  '2026-01-01T00:00+13:00',
];

const RESULTS = [
  { score: '6-4 6-4', isWin: true },
  { score: '4-6 4-6', isWin: false, isFirstSetLost: true },
  { score: '4-6 6-4 10-8', isWin: true, isFirstSetLost: true, hasDecidingSet: true },
  { score: '6-4 4-6 5-7', isWin: false, hasDecidingSet: true },
];

/** Starts within a minute or half a day of a month boundary, where the local and UTC months can differ. */
const startArbitrary = fc
  .tuple(fc.constantFrom(...MONTH_STARTS), fc.constantFrom(-720, -1, 0, 1, 700))
  .map(([monthStart, minuteOffset]) => Date.parse(monthStart) + minuteOffset * MINUTE_MS);

const entryArbitrary = fc.record({
  sport: fc.constantFrom('tennis', 'tennis', 'padel'),
  type: fc.constantFrom('match', 'match', 'match', 'practice', 'practice', 'lesson'),
  start: startArbitrary,
  durationMin: fc.integer({ min: 30, max: 150 }),
  result: fc.constantFrom(...RESULTS),
  health: fc.option(
    fc.record({
      heart_rate: fc.integer({ min: 100, max: 180 }),
      calories: fc.integer({ min: 200, max: 900 }),
    }),
  ),
  isConfirmed: fc.constantFrom(true, true, true, false),
  change: fc.constantFrom('none', 'none', 'none', 'edit', 'edit', 'delete'),
  editedFields: fc.record({
    start: startArbitrary,
    durationMin: fc.integer({ min: 151, max: 200 }),
    result: fc.constantFrom(...RESULTS),
  }),
});

function buildInput({ player, opponent }, { activityId, sport, type, start, durationMin, result }, editedAt) {
  const fields = { activityId, sport, type, start, durationMin, editedAt, isDistinctMatch: true };
  return type === 'match'
    ? buildMatch(player, opponent, { ...fields, score: result.score })
    : buildPractice(fields);
}

/** Logs, syncs, changes and confirms `entry` through the commands. Returns its final state, or null if deleted. */
async function replayEntry(players, entry) {
  const { activityId, change } = entry;
  await players.player.runCommand('saveActivity', buildInput(players, entry, 1));
  if (entry.health) await saveHealthValues(players.player, entry, entry.health);

  if (change === 'delete') {
    await players.player.runCommand('deleteActivity', { activityId });
    return null;
  }

  const finalEntry = change === 'edit' ? { ...entry, ...entry.editedFields, health: null } : entry;
  if (change === 'edit') await players.player.runCommand('saveActivity', buildInput(players, finalEntry, 2));
  if (entry.type === 'match' && entry.isConfirmed) {
    await players.opponent.runCommand('confirmMatch', { activityId, revision: change === 'edit' ? 2 : 1 });
  }
  return finalEntry;
}

function selectComparedFigures(stats) {
  return {
    ratings: stats.ratingHistory.map(({ after }) => after),
    record: stats.record,
    decidingSetRecord: stats.decidingSetRecord,
    lostFirstSetRecord: stats.firstSetRecords.afterLosing,
    recordsByMonth: Object.fromEntries(
      stats.monthlyRecords
        .filter(({ wins, losses }) => wins + losses > 0)
        .map(({ monthStart, ...record }) => [formatLocalDate(monthStart).slice(0, 7), record]),
    ),
    practiceMinutes: stats.minutesByType.practice,
    averageHeartRate: stats.averageHeartRate,
    averageCalories: stats.averageCalories,
  };
}

const finalEntries = [];
let storedHistory;

beforeAll(async () => {
  const levels = { tennis: 3.5, padel: 3.5 };
  const players = {
    player: await createPlayer('Maya Chen', levels),
    opponent: await createPlayer('Diego Ramos', levels),
  };
  await connectPlayers(players.player, players.opponent);

  for (const entry of fc.sample(fc.noBias(entryArbitrary), { seed: SEED, numRuns: ACTIVITY_COUNT })) {
    const finalEntry = await replayEntry(players, { ...entry, activityId: createId() });
    if (finalEntry) finalEntries.push(finalEntry);
  }

  const years = await readCollection(`users/${players.player.id}/activitySummaries`);
  storedHistory = years.flatMap(({ activities, health = {} }) =>
    Object.values(activities).map((summary) => ({ ...summary, health: health[summary.id] ?? null })),
  );
}, 180_000);

describe.each(['tennis', 'padel'])('a random %s history in Auckland, after edits and deletions', (sport) => {
  it.each(Object.entries(FIRST_DATES))('equals an independent calculation for %s', (period, firstDate) => {
    const stats = calculateSportStats(storedHistory, { sport, period, now: NOW });

    expect(selectComparedFigures(stats)).toEqual(calculateExpectedStats(finalEntries, sport, firstDate));
  });
});
