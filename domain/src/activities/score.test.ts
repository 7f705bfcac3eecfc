import { formatScore, validatePartialScore, validateScore } from './score';

function parseSets(score) {
  return score.split(' ').map((set) => {
    const [a, b] = set.split(':').map(Number);
    return { a, b };
  });
}

describe('validateScore', () => {
  it.each(['6:4 6:3', '11:9', '4:2', '9:7', '0:6', '6:4 3:6 10:8', '6:4 4:6 6:4 4:6 99:97'])(
    'accepts %s',
    (score) => {
      expect(validateScore(parseSets(score))).toBeNull();
    },
  );

  it.each([
    ['6:6', 'tied_set', 0],
    ['6:4 0:0', 'tied_set', 1],
    ['6:4 -1:6', 'invalid_set_score', 1],
    ['6.5:4', 'invalid_set_score', 0],
    ['100:98', 'invalid_set_score', 0],
    ['6:x', 'invalid_set_score', 0],
    ['6:4 4:6', 'no_winner', null],
    ['6:0 6:0 6:0 6:0 6:0 6:0', 'too_many_sets', null],
  ])('rejects %s as %s', (score, code, setIndex) => {
    expect(validateScore(parseSets(score))).toMatchObject({ code, setIndex });
  });

  it('rejects a score without sets', () => {
    expect(validateScore([])).toMatchObject({ code: 'no_sets' });
  });

  it('names the set at fault in its message', () => {
    expect(validateScore(parseSets('6:4 6:6')).message).toBe('Set 2 is tied. Every set needs a winner.');
  });
});

describe('validatePartialScore', () => {
  it.each(['2:3', '6:4 3:3', '6:4 4:6'])('accepts the unfinished score %s', (score) => {
    expect(validatePartialScore(parseSets(score))).toBeNull();
  });
});

describe('formatScore', () => {
  it('puts the games of the given side first', () => {
    expect(formatScore({ sets: parseSets('6:4 7:5'), completion: 'completed' }, 'B')).toBe('4–6 5–7');
  });

  it('marks a retirement', () => {
    expect(formatScore({ sets: parseSets('2:3'), completion: 'retired' })).toBe('2–3, retired');
  });
});
