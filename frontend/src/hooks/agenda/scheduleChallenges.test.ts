import { scheduleChallenges } from './scheduleChallenges';

const source = { type: 'challenge', challengeId: 'c1' };
const proposal = { source, label: 'Friendly', start: 500, place: 'Court 4' };

it('gives a challenge the time and place of its proposal', () => {
  const challenge = { source, label: 'Winter ladder', start: null, place: '' };

  expect(scheduleChallenges([challenge], [proposal])).toEqual([
    { source, label: 'Winter ladder', start: 500, place: 'Court 4' },
  ]);
});

it('drops the proposal of a closed challenge', () => {
  expect(scheduleChallenges([], [proposal])).toEqual([]);
});
