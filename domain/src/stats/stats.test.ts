import { findBestPartner, findToughestRival } from './playerRecords';
import { buildRatingHistory } from './ratingHistory';
import {
  calculateDecidingSetRecord,
  calculateFirstSetRecords,
  calculateForm,
  calculateHeadToHead,
  calculateMatchRecord,
  calculateWinPercentage,
} from './records';
import { calculateSportStats } from './sportStats';
import { DAY_MS } from '../common';

const NOW = Date.UTC(2026, 5, 15, 12);
const WIN = '6-4 6-4';
const LOSS = '4-6 4-6';

function buildPractice(fields = {}) {
  return {
    sport: 'tennis',
    type: 'practice',
    start: NOW,
    durationMin: 60,
    status: 'confirmed',
    match: null,
    health: null,
    ...fields,
  };
}

function buildMatch(score, { start = NOW, status = 'confirmed', ...matchFields } = {}) {
  const sets = [...score.matchAll(/(\d+)-(\d+)/g)].map(([, a, b]) => ({ a: Number(a), b: Number(b) }));
  const match = {
    sets,
    isWin: sets.at(-1)?.a > sets.at(-1)?.b,
    completion: 'completed',
    confirmedAt: start,
    partnerId: null,
    opponentIds: ['diego'],
    ratingChange: null,
    ...matchFields,
  };
  return buildPractice({ type: 'match', start, status, match });
}

function buildRatedMatch(before, after, fields) {
  return buildMatch(after > before ? WIN : LOSS, { ratingChange: { before, after }, ...fields });
}

function calculateTennisStats(history) {
  return calculateSportStats(history, { sport: 'tennis', period: '30_days', now: NOW });
}

describe('records', () => {
  it.each(['draft', 'pending', 'disputed', 'void'])('does not count a %s match', (status) => {
    expect(calculateMatchRecord([buildMatch(WIN, { status })])).toEqual({ wins: 0, losses: 0 });
  });

  it('counts a retirement but not a walkover', () => {
    const history = [
      buildMatch('3-1', { completion: 'retired' }),
      buildMatch('', { completion: 'walkover' }),
    ];

    expect(calculateMatchRecord(history)).toEqual({ wins: 1, losses: 0 });
  });

  it('rounds the win percentage', () => {
    expect(calculateWinPercentage({ wins: 8, losses: 5 })).toBe(62);
  });

  it('has no win percentage without matches', () => {
    expect(calculateWinPercentage({ wins: 0, losses: 0 })).toBeNull();
  });

  it('counts singles and doubles against an opponent, but not matches as their partner', () => {
    const history = [
      buildMatch(WIN),
      buildMatch(LOSS, { opponentIds: ['tom', 'diego'] }),
      buildMatch(WIN, { partnerId: 'diego', opponentIds: ['tom', 'lena'] }),
    ];

    expect(calculateHeadToHead(history, 'diego')).toEqual({ wins: 1, losses: 1 });
  });

  it('lists the five latest results, oldest first', () => {
    const history = [WIN, WIN, LOSS, WIN, LOSS, WIN].map((score, index) =>
      buildMatch(score, { start: NOW - index }),
    );

    expect(calculateForm(history)).toEqual(['L', 'W', 'L', 'W', 'W']);
  });

  it('counts a deciding set only when the earlier sets were level', () => {
    const scores = ['6-4 3-6 10-8', '6-1 1-6 6-1 1-6 5-7', '6-1 1-6 6-1 6-1', WIN, '11-9'];

    expect(calculateDecidingSetRecord(scores.map((score) => buildMatch(score)))).toEqual({
      wins: 1,
      losses: 1,
    });
  });

  it('splits matches of several sets by the result of the first', () => {
    const history = ['4-6 6-3 6-2', LOSS, LOSS, WIN, '9-11'].map((score) => buildMatch(score));

    expect(calculateFirstSetRecords(history)).toEqual({
      afterWinning: { wins: 1, losses: 0 },
      afterLosing: { wins: 1, losses: 2 },
    });
  });
});

describe('partners and rivals', () => {
  it('chooses the partner with the highest share of wins in at least two matches', () => {
    const history = [
      buildMatch(WIN, { partnerId: 'ana' }),
      ...[WIN, WIN, LOSS].map((score) => buildMatch(score, { partnerId: 'kenji' })),
      ...[WIN, LOSS].map((score) => buildMatch(score, { partnerId: 'ben' })),
    ];

    expect(findBestPartner(history)).toEqual({ userId: 'kenji', wins: 2, losses: 1 });
  });

  it('chooses the rival with more matches when the shares of losses are equal', () => {
    const history = ['ana', 'ana', 'tom', 'tom', 'tom'].map((id) => buildMatch(LOSS, { opponentIds: [id] }));

    expect(findToughestRival(history)).toEqual({ userId: 'tom', wins: 0, losses: 3 });
  });

  it('has no toughest rival without a loss', () => {
    expect(findToughestRival([buildMatch(WIN), buildMatch(WIN)])).toBeNull();
  });
});

describe('rating history', () => {
  it('follows the order of confirmation, not of play', () => {
    const history = buildRatingHistory([
      buildRatedMatch(3.65, 3.5, { start: 1, confirmedAt: 20 }),
      buildRatedMatch(3.5, 3.65, { start: 2, confirmedAt: 10 }),
    ]);

    expect(history.map(({ after }) => after)).toEqual([3.65, 3.5]);
  });

  it('orders matches confirmed at the same instant by their ratings', () => {
    const history = buildRatingHistory([
      buildRatedMatch(3.77, 3.6, { start: 1, confirmedAt: 10 }),
      buildRatedMatch(3.65, 3.77, { start: 2, confirmedAt: 10 }),
      buildRatedMatch(3.5, 3.65, { start: 3, confirmedAt: 10 }),
    ]);

    expect(history.map(({ after }) => after)).toEqual([3.65, 3.77, 3.6]);
  });

  it('includes a match played before the period and confirmed within it', () => {
    const stats = calculateTennisStats([
      buildRatedMatch(3.5, 3.65, { start: NOW - 40 * DAY_MS, confirmedAt: NOW }),
    ]);

    expect(stats.ratingHistory).toMatchObject([{ before: 3.5, after: 3.65 }]);
  });
});

describe('sport statistics', () => {
  it('returns null for a sport with no activity', () => {
    expect(calculateTennisStats([buildPractice({ sport: 'padel' })])).toBeNull();
  });

  it('returns empty figures if every activity precedes the period', () => {
    const stats = calculateTennisStats([buildMatch(WIN, { start: NOW - 40 * DAY_MS })]);

    expect(stats).toMatchObject({ record: { wins: 0, losses: 0 }, form: [], averageHeartRate: null });
  });

  it('counts a practice that is waiting to upload', () => {
    expect(calculateTennisStats([buildPractice({ status: 'draft' })]).minutesByType.practice).toBe(60);
  });

  it('weights the average heart rate by duration', () => {
    const stats = calculateTennisStats([
      buildPractice({ durationMin: 30, health: { averageHeartRate: 120, calories: null } }),
      buildPractice({ durationMin: 90, health: { averageHeartRate: 160, calories: null } }),
      buildPractice(),
    ]);

    expect(stats.averageHeartRate).toBe(150);
  });

  it('averages calories over the activities that have them', () => {
    const history = [400, 600, null].map((calories) =>
      buildPractice({ health: { averageHeartRate: 130, calories } }),
    );

    expect(calculateTennisStats(history).averageCalories).toBe(500);
  });
});
