import { getValidationMessage } from '../common';
import { applySessionDetails, buildSessions, getSessionDetails } from './editing';
import { sessionDetailsSchema, sessionWeekCountSchema } from './schemas';
import { buildFullSession, buildSession, NOW } from './testBuilders';

const DETAILS = getSessionDetails(buildSession());

function buildSeries(firstStart, weekCount, timeZone) {
  const details = { ...DETAILS, start: Date.parse(firstStart) };
  return buildSessions({ sessionId: 'series', details, weekCount, timeZone }, 'host', NOW);
}

describe('weekly sessions', () => {
  it.each([
    ['Europe/London', '2027-03-23T18:00+00:00', '2027-03-30T18:00+01:00'],
    ['America/New_York', '2027-11-02T18:00-04:00', '2027-11-09T18:00-05:00'],
    ['Australia/Sydney', '2027-03-30T18:00+11:00', '2027-04-06T18:00+10:00'],
  ])(
    'keeps the local time across the daylight-saving change in %s',
    (timeZone, firstStart, expectedStart) => {
      expect(buildSeries(firstStart, 2, timeZone)[1].start).toBe(Date.parse(expectedStart));
    },
  );

  it('returns to the local time after a week in which that time does not exist', () => {
    expect(buildSeries('2027-03-21T01:30Z', 3, 'Europe/London')[2].start).toBe(
      Date.parse('2027-04-04T01:30+01:00'),
    );
  });

  it('gives each date its own id and roster', () => {
    expect(buildSeries('2027-02-01T18:00Z', 2, 'UTC')).toMatchObject([
      { id: 'series', seriesId: 'series', players: ['host'] },
      { id: 'series-week2', seriesId: 'series', players: ['host'] },
    ]);
  });

  it('refuses an unknown time zone', () => {
    expect(() => buildSeries('2027-02-01T18:00Z', 2, 'Mars/Olympus')).toThrow('is not an IANA time zone');
  });

  it('refuses more than 12 weeks', () => {
    expect(getValidationMessage(sessionWeekCountSchema, 13)).toBe('A session can repeat for up to 12 weeks.');
  });
});

describe('applySessionDetails', () => {
  it('fills added slots from the waitlist in order', () => {
    const session = applySessionDetails(
      buildFullSession({ waitlist: ['x', 'y', 'z'] }),
      { ...DETAILS, slots: 6 },
      NOW,
    );

    expect(session).toMatchObject({ players: ['host', 'a', 'b', 'c', 'x', 'y'], waitlist: ['z'] });
  });

  it('refuses fewer slots than players', () => {
    expect(() => applySessionDetails(buildFullSession(), { ...DETAILS, slots: 3 }, NOW)).toThrow(
      'slots 3 is below the 4 players',
    );
  });

  it('refuses a start that has passed', () => {
    expect(() => applySessionDetails(buildSession(), { ...DETAILS, start: NOW }, NOW)).toThrow(
      'is not after now',
    );
  });
});

it.each([
  [{ slots: 2 }, null],
  [{ slots: 16 }, null],
  [{ minLevel: 3.3 }, null],
  [{ slots: 1 }, 'Choose 2 to 16 players.'],
  [{ slots: 17 }, 'Choose 2 to 16 players.'],
  [{ place: '  ' }, 'Say where you’re playing.'],
  [{ minLevel: 4.5 }, 'The highest level can’t be below the lowest.'],
])('validates the details %j with the message %s', (overrides, expectedMessage) => {
  expect(getValidationMessage(sessionDetailsSchema, { ...DETAILS, ...overrides })).toBe(expectedMessage);
});
