import { buildCoachContext } from './context';
import { DAY_MS } from '../common';
import { buildNote } from '../notes/testBuilders';

function buildPlayer(id, name, levels) {
  const ratings = Object.fromEntries(Object.entries(levels).map(([sport, rating]) => [sport, { rating }]));
  return { id, name, sports: Object.keys(levels), ratings };
}

const MAYA = buildPlayer('maya', 'Maya Chen', { tennis: 3.5, padel: 2.5 });
const DIEGO = buildPlayer('diego', 'Diego Ramos', { tennis: 4, padel: 2.5 });

function buildPractice(dayIndex, fields = {}) {
  const start = dayIndex * DAY_MS;
  return {
    sport: 'tennis',
    type: 'practice',
    start,
    durationMin: 60,
    status: 'confirmed',
    match: null,
    ...fields,
  };
}

function buildWin(dayIndex, fields = {}) {
  const sets = [
    { a: 4, b: 6 },
    { a: 6, b: 3 },
    { a: 7, b: 5 },
  ];
  const match = { format: 'singles', completion: 'completed', opponentIds: ['diego'], sets, isWin: true };
  return buildPractice(dayIndex, { type: 'match', match, ...fields });
}

function buildContext({ kind = 'plan', sport = null, ...sources }) {
  return buildCoachContext(
    { kind, sport },
    { player: MAYA, opponent: DIEGO, summaries: [], notes: [], ...sources },
  );
}

function countMatches({ activities }) {
  return activities.filter(({ type }) => type === 'match').length;
}

it('holds exactly the documented fields', () => {
  const notes = [buildNote({ title: 'Backhand', body: 'Go high.', tags: ['tactics'], playerId: 'diego' })];

  expect(buildContext({ summaries: [buildWin(1)], notes })).toEqual({
    ratings: { tennis: 3.5, padel: 2.5 },
    activities: [
      {
        date: '1970-01-02',
        sport: 'tennis',
        type: 'match',
        durationMin: 60,
        match: { format: 'singles', score: '4–6 6–3 7–5', isWin: true, isAgainstOpponent: true },
      },
    ],
    form: ['W'],
    firstSet: { afterWinning: { wins: 0, losses: 0 }, afterLosing: { wins: 1, losses: 0 } },
    decidingSets: { wins: 1, losses: 0 },
    opponent: {
      firstName: 'Diego',
      matchup: {
        sport: 'tennis',
        opponentRating: 4,
        headToHead: { wins: 1, losses: 0 },
        winChancePercent: 32,
      },
      notes: [{ title: 'Backhand', body: 'Go high.', tags: ['tactics'] }],
    },
  });
});

describe('activities', () => {
  const oldMatches = Array.from({ length: 12 }, (_, index) => buildWin(index));
  const recentPractices = Array.from({ length: 18 }, (_, index) => buildPractice(100 + index));
  const summaries = [...oldMatches, ...recentPractices];

  it('are the latest 20', () => {
    const { activities } = buildContext({ summaries });

    expect([activities.length, activities[0].date, activities[19].date]).toEqual([
      20,
      '1970-04-28',
      '1970-01-11',
    ]);
  });

  it('include ten matches for a review when practices fill the latest 20', () => {
    expect(countMatches(buildContext({ kind: 'review', summaries }))).toBe(10);
  });

  it.each(['pending', 'disputed', 'void'])('exclude a %s match', (status) => {
    expect(buildContext({ summaries: [buildWin(1, { status })] }).activities).toEqual([]);
  });
});

describe('notes', () => {
  it('are only those that the player wrote on the opponent', () => {
    const notes = [
      buildNote({ body: 'own', playerId: 'diego' }),
      buildNote({ body: 'other opponent', playerId: 'priya' }),
      buildNote({ body: 'other author', playerId: 'diego', ownerId: 'priya' }),
    ];

    expect(buildContext({ notes }).opponent.notes.map(({ body }) => body)).toEqual(['own']);
  });

  it('are cut at 24,000 characters, oldest first', () => {
    const notes = [1, 2, 3].map((updatedAt) =>
      buildNote({ body: String(updatedAt).repeat(20_000), playerId: 'diego', updatedAt }),
    );

    expect(buildContext({ notes }).opponent.notes.map(({ body }) => [body[0], body.length])).toEqual([
      ['3', 20_000],
      ['2', 4000],
    ]);
  });
});

describe('matchup', () => {
  const summaries = [buildWin(1), buildWin(2), buildWin(3, { sport: 'padel' })];

  it('is in the sport of the latest meeting by default', () => {
    expect(buildContext({ summaries }).opponent.matchup.sport).toBe('padel');
  });

  it('is in a shared sport before the first meeting', () => {
    const opponent = buildPlayer('ana', 'Ana Ferreira', { beach_tennis: 4, padel: 3 });

    expect(buildContext({ opponent }).opponent.matchup.sport).toBe('padel');
  });

  it('counts the meetings in the chosen sport only', () => {
    expect(buildContext({ summaries, sport: 'tennis' }).opponent.matchup.headToHead).toEqual({
      wins: 2,
      losses: 0,
    });
  });

  it('has no win chance without ratings in the sport', () => {
    expect(buildContext({ sport: 'pickleball' }).opponent.matchup.winChancePercent).toBeNull();
  });
});
