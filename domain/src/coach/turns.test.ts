import { createCoachQuestion } from './questions';
import { canStartCoachReply, createCoachReply, isFreeCoachRetry } from './replies';
import { createCoachNote } from './savedReplies';
import { buildCoachTurns, getCoachTurnStatus } from './turns';

function buildQuestion(id, now = 0) {
  return createCoachQuestion(
    { id, kind: 'typed', text: 'Why?', opponentId: 'diego', sport: null },
    'maya',
    now,
  );
}

const QUESTION = buildQuestion('first');

function buildReply(fields = {}) {
  return { ...createCoachReply(QUESTION, null, 0), ...fields };
}

describe('buildCoachTurns', () => {
  it('pairs each question with its reply, newest first', () => {
    const turns = buildCoachTurns([QUESTION, buildReply(), buildQuestion('second', 10)]);

    expect(turns).toMatchObject([
      { question: { id: 'second' }, reply: null },
      { question: { id: 'first' }, reply: { id: 'first_reply' } },
    ]);
  });

  it('omits a reply whose question is on the next page', () => {
    expect(buildCoachTurns([buildReply()])).toEqual([]);
  });
});

describe('getCoachTurnStatus', () => {
  const awaited = { awaitedQuestionId: 'first' };

  it.each([
    ['typing', 'the call has not stored a reply yet', null, awaited],
    ['typing', 'a retry has not replaced the failed reply yet', buildReply({ status: 'failed' }), awaited],
    ['typing', 'an earlier launch started the reply', buildReply(), {}],
    ['complete', 'the phone is offline afterwards', buildReply({ status: 'complete' }), { isOnline: false }],
    ['failed', 'the call failed before it stored a reply', null, {}],
    ['failed', 'the server recorded a failure', buildReply({ status: 'failed' }), {}],
    ['failed', 'the phone goes offline mid-reply', buildReply(), { ...awaited, isOnline: false }],
    ['failed', 'the reply makes no progress', buildReply(), { ...awaited, isStalled: true }],
    ['failed', 'a later reply shows that it was abandoned', buildReply(), { serverTime: 45_000 }],
  ])('is %s when %s', (expectedStatus, _, reply, stateFields) => {
    const state = {
      isOnline: true,
      isStalled: false,
      awaitedQuestionId: null,
      serverTime: 0,
      ...stateFields,
    };

    expect(getCoachTurnStatus({ question: QUESTION, reply }, state)).toBe(expectedStatus);
  });
});

describe('retries', () => {
  it.each([
    ['failed', 0, true],
    ['streaming', 44_999, false],
    ['streaming', 45_000, true],
    ['complete', 45_000, false],
  ])('of a %s reply after %i ms start again: %s', (status, now, expected) => {
    expect(canStartCoachReply(buildReply({ status }), now)).toBe(expected);
  });

  it('are free three times', () => {
    const freeAttempts = [1, 2, 3, 4, 5].filter((attemptNumber) =>
      isFreeCoachRetry(buildReply({ attemptNumber })),
    );

    expect(freeAttempts).toEqual([2, 3, 4]);
  });
});

describe('createCoachNote', () => {
  it('links the note to the opponent', () => {
    expect(createCoachNote(buildReply(), { title: 'Plan', body: 'Go high.' }, 5).playerId).toBe('diego');
  });

  it('shortens a long title without splitting a surrogate pair', () => {
    const { title } = createCoachNote(buildReply(), { title: '🎾'.repeat(100), body: '' }, 5);

    expect(title).toBe(`${'🎾'.repeat(59)}…`);
  });
});
