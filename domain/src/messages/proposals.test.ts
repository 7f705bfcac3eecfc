import { DAY_MS } from '../common';
import {
  assertProposalPlayable,
  getAllowedProposalAnswers,
  getProposalStatus,
  isProposalCancelledByBlock,
} from './proposals';

const NOW = 1000;

function buildProposal(fields = {}) {
  const players = { proposerId: 'a', recipientId: 'b' };
  return {
    ...players,
    sport: 'tennis',
    start: 2000,
    challengeId: null,
    state: 'pending',
    activityId: null,
    ...fields,
  };
}

function buildChallenge(fields = {}) {
  const sides = { challengerPlayerIds: ['a'], challengedPlayerIds: ['b'] };
  return {
    ...sides,
    sport: 'tennis',
    state: 'accepted',
    respondBy: 500,
    playBy: 3000,
    rules: { playDays: 14 },
    activityId: null,
    ...fields,
  };
}

function getRejectionCode(proposal, challenge = null) {
  try {
    assertProposalPlayable(proposal, challenge, NOW);
    return null;
  } catch (error) {
    return error.code;
  }
}

it.each([
  ['in the future', NOW + 1, null],
  ['now', NOW, 'proposal_start_passed'],
  ['365 days ahead', NOW + 365 * DAY_MS, null],
  ['over 365 days ahead', NOW + 365 * DAY_MS + 1, 'proposal_start_too_late'],
])('validates a start that is %s', (_, start, expectedCode) => {
  expect(getRejectionCode(buildProposal({ start }))).toBe(expectedCode);
});

it.each([
  ['is accepted', {}, null],
  ['is still pending', { state: 'pending', respondBy: 1500, playBy: null }, null],
  ['was declined', { state: 'declined' }, 'proposal_challenge_closed'],
  ['has a result', { activityId: 'match' }, 'proposal_challenge_closed'],
  ['is overdue', { playBy: NOW }, 'proposal_challenge_closed'],
  ['is in another sport', { sport: 'padel' }, 'proposal_challenge_closed'],
  ['is against someone else', { challengedPlayerIds: ['c'] }, 'proposal_challenge_closed'],
  [
    'has both players on one side',
    { challengerPlayerIds: ['a', 'b'], challengedPlayerIds: ['c', 'd'] },
    'proposal_challenge_closed',
  ],
  ['must be played before the start', { playBy: 1999 }, 'proposal_after_play_by'],
])('validates a proposal for a challenge that %s', (_, fields, expectedCode) => {
  expect(getRejectionCode(buildProposal({ challengeId: 'c' }), buildChallenge(fields))).toBe(expectedCode);
});

it('rejects a start beyond the play window that a pending challenge would receive', () => {
  const proposal = buildProposal({ challengeId: 'c', start: NOW + 14 * DAY_MS + 1 });
  const challenge = buildChallenge({ state: 'pending', respondBy: 1500, playBy: null });

  expect(getRejectionCode(proposal, challenge)).toBe('proposal_after_play_by');
});

it.each([
  ['the recipient of a pending proposal', 'b', {}, ['accepted', 'declined']],
  ['the proposer of a pending proposal', 'a', {}, ['cancelled']],
  ['a player of an accepted proposal', 'b', { state: 'accepted' }, ['cancelled']],
  ['a player of a recorded match', 'b', { state: 'accepted', activityId: 'match' }, []],
  ['the recipient of a cancelled proposal', 'b', { state: 'cancelled' }, []],
  ['another player', 'c', { state: 'accepted' }, []],
])('lists the answers of %s', (_, userId, fields, expectedAnswers) => {
  expect(getAllowedProposalAnswers(buildProposal(fields), userId)).toEqual(expectedAnswers);
});

it.each([
  ['pending', 'before its start', {}, null],
  ['expired', 'when unanswered at its start', { start: NOW }, null],
  ['accepted', 'when agreed for later', { state: 'accepted' }, null],
  ['awaiting_score', 'once the agreed match has started', { state: 'accepted', start: NOW }, null],
  ['played', 'once a match is logged', { state: 'accepted', activityId: 'match' }, null],
  [
    'played',
    'once its challenge has a result',
    { state: 'accepted' },
    buildChallenge({ activityId: 'match' }),
  ],
  [
    'expired',
    'once its challenge is cancelled',
    { state: 'accepted' },
    buildChallenge({ state: 'cancelled' }),
  ],
  ['declined', 'after its start too', { state: 'declined', start: NOW }, null],
])('shows a proposal as %s %s', (expectedStatus, _, fields, challenge) => {
  expect(getProposalStatus(buildProposal(fields), challenge, NOW)).toBe(expectedStatus);
});

it.each([
  ['a pending proposal', { challengeId: 'c' }, true],
  ['an agreed friendly match', { state: 'accepted' }, true],
  ['the agreed time of a challenge', { state: 'accepted', challengeId: 'c' }, false],
  ['a recorded match', { state: 'accepted', activityId: 'match' }, false],
])('decides whether a block cancels %s', (_, fields, expected) => {
  expect(isProposalCancelledByBlock(buildProposal(fields))).toBe(expected);
});
