import { calculateHealthMetrics } from './metrics';
import { buildSourceRecordings } from './recordings';
import { getHealthWindow, selectActivitiesToSync } from './windows';
import { DAY_MS, MINUTE_MS } from '../common';

const START = Date.UTC(2026, 5, 15, 12);
const WINDOW = getHealthWindow({ start: START, durationMin: 90 });

function buildSample(kind, value, [startMinute, endMinute = startMinute], source = 'watch') {
  const start = START + startMinute * MINUTE_MS;
  return { kind, value, start, end: START + endMinute * MINUTE_MS, source, sourceName: source };
}

function buildHeartRatePerSecond(getValue) {
  return Array.from({ length: 5400 }, (_, index) => buildSample('heart_rate', getValue(index), [index / 60]));
}

function calculateMetrics(samples) {
  return calculateHealthMetrics(buildSourceRecordings(samples, WINDOW));
}

describe('heart rate', () => {
  it('averages 5,400 samples, half 120 and half 160, to 140', () => {
    const samples = buildHeartRatePerSecond((index) => (index < 2700 ? 120 : 160));

    expect(calculateMetrics(samples).heartRate.average).toBe(140);
  });

  it('downsamples to 60 points', () => {
    expect(calculateMetrics(buildHeartRatePerSecond(() => 130)).heartRate.points).toHaveLength(60);
  });

  it('calculates the average and peak before downsampling', () => {
    const samples = [
      ...[100, 100, 190].map((value) => buildSample('heart_rate', value, [0])),
      buildSample('heart_rate', 170, [80]),
    ];

    expect(calculateMetrics(samples).heartRate).toMatchObject({ average: 140, peak: 190 });
  });

  it('orders the points by time', () => {
    const samples = [buildSample('heart_rate', 160, [60]), buildSample('heart_rate', 110, [5])];

    expect(calculateMetrics(samples).heartRate.points.map(({ value }) => value)).toEqual([110, 160]);
  });

  it('uses the source that covers most of the activity', () => {
    const samples = [
      buildSample('heart_rate', 90, [1], 'ring'),
      ...[10, 40, 70].map((minute) => buildSample('heart_rate', 150, [minute], 'watch')),
    ];

    expect(calculateMetrics(samples).heartRate).toMatchObject({ average: 150, sourceName: 'watch' });
  });

  it.each([0, NaN])('ignores a reading of %d', (value) => {
    const samples = [buildSample('heart_rate', value, [1]), buildSample('heart_rate', 140, [2])];

    expect(calculateMetrics(samples).heartRate.average).toBe(140);
  });
});

describe('totals', () => {
  it('never adds the 12,500 steps of a watch to the 12,200 of a phone', () => {
    const samples = [
      buildSample('steps', 12_200, [0, 90], 'phone'),
      buildSample('steps', 12_500, [0, 90], 'watch'),
    ];

    expect(calculateMetrics(samples).steps).toBe(12_500);
  });

  it('chooses the source separately for each kind', () => {
    const samples = [
      buildSample('calories', 600, [0, 90], 'watch'),
      buildSample('distance_m', 3400, [0, 90], 'phone'),
    ];

    expect(calculateMetrics(samples)).toEqual({
      heartRate: null,
      calories: 600,
      steps: null,
      distanceMeters: 3400,
    });
  });

  it.each([
    ['the start', [-30, 10], 100],
    ['the end', [80, 100], 200],
    ['both edges', [-15, 105], 300],
  ])('prorates a sample that crosses %s', (_, minutes, expectedCalories) => {
    expect(calculateMetrics([buildSample('calories', 400, minutes)]).calories).toBe(expectedCalories);
  });

  it('makes no recording from samples that only touch the activity', () => {
    const samples = [buildSample('steps', 500, [-10, 0]), buildSample('heart_rate', 90, [90])];

    expect(buildSourceRecordings(samples, WINDOW)).toEqual([]);
  });
});

describe('activities to sync', () => {
  const history = [31, 2, 29, 6].map((dayCount) => ({
    id: `${dayCount} days ago`,
    start: START - dayCount * DAY_MS,
  }));

  it('selects the last 30 days for a full sync', () => {
    const ids = selectActivitiesToSync(history, null, START).map(({ id }) => id);

    expect(ids).toEqual(['2 days ago', '6 days ago', '29 days ago']);
  });

  it('continues from three days before the last successful sync', () => {
    const ids = selectActivitiesToSync(history, START - 4 * DAY_MS, START).map(({ id }) => id);

    expect(ids).toEqual(['2 days ago', '6 days ago']);
  });

  it('skips a void match', () => {
    expect(selectActivitiesToSync([{ start: START, status: 'void' }], null, START)).toEqual([]);
  });
});
