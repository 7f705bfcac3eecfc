import { parseScoreCells, updateScoreCell } from './scoreCells';

it('adds a deciding set when the first two are shared', () => {
  expect(updateScoreCell(['6', '4', '3', ''], 3, '6')).toEqual(['6', '4', '3', '6', '', '']);
});

it('adds no set after a straight-sets result', () => {
  expect(updateScoreCell(['6', '4', '6', ''], 3, '3')).toEqual(['6', '4', '6', '3']);
});

it('reads full-width digits and surrounding spaces', () => {
  expect(updateScoreCell(['', ''], 0, ' １５ ')).toEqual(['15', '']);
});

it('ignores a set that was left empty', () => {
  expect(parseScoreCells(['11', '9', '', ''])).toEqual([{ a: 11, b: 9 }]);
});
