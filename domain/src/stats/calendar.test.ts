/**
 * @jest-environment ./test/support/timeZoneEnvironment.js
 * @jest-environment-options {"timeZone": "Pacific/Auckland"}
 */
import {
  buildMonthGrid,
  calculateMonthlyRecords,
  groupActivitiesByDay,
  selectActivitiesInMonth,
} from './calendar';
import { getStatsPeriodStart } from './periods';

const LAST_MINUTE_OF_2025 = Date.parse('2025-12-31T23:59+13:00');
const FIRST_MINUTE_OF_2026 = Date.parse('2026-01-01T00:00+13:00');

function buildWin(start) {
  return { start, status: 'confirmed', match: { completion: 'completed', isWin: true } };
}

function getDayNumbers(week) {
  return week.map((dayStart) => dayStart && new Date(dayStart).getDate());
}

it('divides months at local midnight and keeps empty months', () => {
  const history = [LAST_MINUTE_OF_2025, FIRST_MINUTE_OF_2026].map(buildWin);

  const records = calculateMonthlyRecords(history, LAST_MINUTE_OF_2025, Date.parse('2026-02-01T00:00+13:00'));

  expect(records.map(({ wins }) => wins)).toEqual([1, 1, 0]);
});

it('selects the activities of a local month', () => {
  const history = [LAST_MINUTE_OF_2025, FIRST_MINUTE_OF_2026].map(buildWin);

  expect(selectActivitiesInMonth(history, Date.parse('2026-01-20'))).toMatchObject([
    { start: FIRST_MINUTE_OF_2026 },
  ]);
});

it('groups one local day that spans two UTC days', () => {
  const history = ['2026-01-01T08:00+13:00', '2026-01-01T20:00+13:00'].map(Date.parse).map(buildWin);

  expect([...groupActivitiesByDay(history).keys()]).toEqual([FIRST_MINUTE_OF_2026]);
});

it('starts a period at local midnight across a change of daylight saving time', () => {
  const periodStart = getStatsPeriodStart('30_days', Date.parse('2026-04-30T09:00+12:00'));

  expect(periodStart).toBe(Date.parse('2026-04-01T00:00+13:00'));
});

it('pads a month to whole weeks that start on Monday', () => {
  const weeks = buildMonthGrid(Date.parse('2026-02-10'), 1).map(getDayNumbers);

  expect(weeks[0]).toEqual([null, null, null, null, null, null, 1]);
  expect(weeks.at(-1)).toEqual([23, 24, 25, 26, 27, 28, null]);
});

it('starts weeks on Sunday where the phone does', () => {
  const weeks = buildMonthGrid(Date.parse('2026-02-10'), 0).map(getDayNumbers);

  expect(weeks.map(([firstDay]) => firstDay)).toEqual([1, 8, 15, 22]);
});
