import { describePostEvent, summarizePostEvent } from './postEvents';

const RESULT_EVENT = {
  type: 'ranking_updated',
  cause: 'result',
  winnerIds: ['Lena'],
  loserIds: ['Omar'],
  scoreText: '6–3 6–4',
  changes: [],
};

function joinSentence(parts) {
  return parts.map((part) => part.userIds?.join(' and ') ?? part).join('');
}

it.each([
  ['Lena beat Omar 6–3 6–4.', RESULT_EVENT],
  ['Lena won by forfeit: Omar didn’t answer in time.', { ...RESULT_EVENT, cause: 'forfeit' }],
  ['An organiser changed the order.', { ...RESULT_EVENT, cause: 'reorder' }],
  ['Someone left, so everyone below moves up.', { ...RESULT_EVENT, cause: 'departure' }],
  [
    'Sofia, the group’s only organiser, voided a disputed match they played in.',
    { type: 'own_result_voided', adminId: 'Sofia' },
  ],
  ['Entries opened for Club Cup.', { type: 'tournament_opened', tournamentName: 'Club Cup' }],
  [
    'Lena and Omar won Club Cup.',
    { type: 'tournament_won', tournamentName: 'Club Cup', winnerIds: ['Lena', 'Omar'] },
  ],
])('describes an event as "%s"', (expectedSentence, event) => {
  expect(joinSentence(describePostEvent(event))).toBe(expectedSentence);
});

it('summarizes a challenger’s win by the new position', () => {
  const changes = [{ playerIds: ['Lena'], positionBefore: 5, positionAfter: 3 }];

  expect(joinSentence(summarizePostEvent({ ...RESULT_EVENT, changes }))).toBe('Lena climbed to 3rd.');
});

it('summarizes a defender’s win by the score', () => {
  expect(joinSentence(summarizePostEvent(RESULT_EVENT))).toBe('Lena beat Omar 6–3 6–4.');
});
