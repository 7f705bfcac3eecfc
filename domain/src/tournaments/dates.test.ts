/**
 * @jest-environment ./test/support/timeZoneEnvironment.js
 * @jest-environment-options {"timeZone": "America/Los_Angeles"}
 */
import { formatTournamentDates, getTournamentDate, parseTournamentDate } from './dates';

it('parses a calendar date as local midnight', () => {
  expect(parseTournamentDate('2027-01-09')).toBe(Date.parse('2027-01-09T00:00-08:00'));
});

it('keeps the local day of a late-evening instant', () => {
  expect(getTournamentDate(Date.parse('2027-01-09T23:59-08:00'))).toBe('2027-01-09');
});

it.each([
  ['2027-01-09', '2027-01-09', '9 Jan'],
  ['2027-01-09', '2027-01-10', '9–10 Jan'],
  ['2027-01-30', '2027-02-02', '30 Jan – 2 Feb'],
  ['2027-12-30', '2028-01-02', '30 Dec – 2 Jan 2028'],
])('formats %s to %s as "%s"', (startDate, endDate, expectedText) => {
  expect(formatTournamentDates({ startDate, endDate }, Date.UTC(2027, 5))).toBe(expectedText);
});
