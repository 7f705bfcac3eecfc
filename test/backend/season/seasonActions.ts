import { canConfirmMatch, DAY_MS } from '@crosscourt/domain';

import { buildMatch } from '../../support/matches';
import { buildSessionDetails } from '../../support/openPlay';
import { readCollection, readDocument } from '../../support/server';
import { TOURNAMENT_SETTINGS } from '../../support/tournaments';

// Each action returns `[userId, commandName, input]`, or nothing if there is nothing to act on.

const SCORES = ['6-4 6-3', '4-6 3-6', '6-4 3-6 10-8', '7-6 2-6 4-6'];

function buildResult(season, teamA, teamB, options = {}) {
  const [playersA, playersB] = [teamA, teamB].map((userIds) => userIds.map((id) => ({ id })));
  const match = season.pickItem([
    {},
    {},
    {},
    {},
    {},
    { completion: 'retired' },
    { isExcludedFromRating: true },
  ]);
  const fields = {
    activityId: season.createId(),
    now: season.now,
    score: season.pickItem(SCORES),
    isDistinctMatch: true,
  };
  return buildMatch(playersA, playersB, { ...fields, match, ...options });
}

function logFriendlyMatch(season) {
  const [first, second, third, fourth] = season.pickUserIds(4);
  const [teamA, teamB] = season.pickItem([
    [[first], [second]],
    [
      [first, third],
      [second, fourth],
    ],
  ]);
  return [first, 'saveActivity', buildResult(season, teamA, teamB)];
}

async function answerMatch(season) {
  const activity = season.pickItem(await season.readUnconfirmedMatches());
  if (!activity) return undefined;

  const { id: activityId, revision, ownerId, participantIds, match } = activity;
  const opponentId = participantIds.find((userId) => canConfirmMatch(activity, userId));
  const confirmation = [opponentId, 'confirmMatch', { activityId, revision }];
  return season.pickItem([
    ...Array(5).fill(confirmation),
    [opponentId, 'disputeMatch', { activityId, revision }],
    [ownerId, 'saveActivity', buildResult(season, match.teamA, match.teamB, { activityId })],
    [ownerId, 'deleteActivity', { activityId }],
    [
      season.adminId,
      'resolveDispute',
      { activityId, revision, resolution: { type: season.pickItem(['uphold', 'void']) } },
    ],
  ]);
}

async function sendChallenge(season) {
  const { id: ladderId, entries } = await season.readLadder();
  const challenger = season.pickItem(entries);
  const target = entries[entries.indexOf(challenger) - season.pickItem([1, 2, 3, 4])];
  return (
    target && [
      challenger.id,
      'sendChallenge',
      { ladderId, entryId: target.id, challengeId: season.createId() },
    ]
  );
}

async function advanceChallenge(season) {
  const challenge = season.pickItem((await season.readLadder()).openChallenges);
  if (!challenge) return undefined;

  const { id: challengeId, challengerId, challengedId } = challenge;
  if (challenge.state === 'accepted') {
    const result = buildResult(season, [challengerId], [challengedId], {
      source: { type: 'challenge', challengeId },
    });
    return [season.pickItem([challengerId, challengerId, season.adminId]), 'saveActivity', result];
  }
  return season.pickItem([
    ...Array(4).fill([challengedId, 'acceptChallenge', { challengeId }]),
    [challengedId, 'declineChallenge', { challengeId }],
    [challengerId, 'withdrawChallenge', { challengeId }],
  ]);
}

function changeMembership(season) {
  const { groupId, ladderId } = season;
  const name = season.pickItem([
    'leaveLadder',
    'leaveGroup',
    'startLadderAway',
    ...Array(3).fill('joinGroup'),
    ...Array(4).fill('joinLadder'),
  ]);
  return [season.pickUserId(), name, { groupId, ladderId, dayCount: 5 }];
}

function createSession(season) {
  const sessionId = season.createId();
  season.sessionIds.push(sessionId);
  const details = buildSessionDetails({ start: season.now + 7 * DAY_MS, minLevel: 1, maxLevel: 7 });
  return [season.pickUserId(), 'createSession', { sessionId, details, weekCount: 1, timeZone: 'UTC' }];
}

async function changeRoster(season) {
  const sessionId = season.pickItem(season.sessionIds.slice(-2));
  const session = sessionId && (await readDocument(`openSessions/${sessionId}`));
  if (!session) return createSession(season);

  const details = buildSessionDetails({
    start: session.start,
    minLevel: 1,
    maxLevel: 7,
    slots: season.pickItem([2, 4, 6]),
  });
  return season.pickItem([
    ...Array(4).fill([season.pickUserId(), 'joinSession', { sessionId }]),
    [season.pickItem(session.players) ?? session.creatorId, 'leaveSession', { sessionId }],
    [session.creatorId, 'updateSession', { sessionId, details }],
  ]);
}

export function getUndecidedFixtures({ fixtures }) {
  return fixtures.filter(({ entryAId, entryBId, result }) => entryAId && entryBId && !result);
}

async function advanceTournament(season) {
  const { groupId, adminId } = season;
  const tournament = (await readCollection('tournaments', { groupId })).find(
    ({ state }) => state !== 'finished',
  );

  if (!tournament) {
    const settings = {
      ...TOURNAMENT_SETTINGS,
      format: season.pickItem(['single_elimination', 'round_robin']),
    };
    const teams = season.pickUserIds(5).map((userId) => [userId]);
    return [
      adminId,
      'createTournament',
      { tournamentId: season.createId(), groupId, settings, teams, state: 'open' },
    ];
  }

  const tournamentId = tournament.id;
  if (tournament.state === 'open') return [adminId, 'startTournament', { tournamentId }];

  const { id: fixtureId, entryAId, entryBId } = season.pickItem(getUndecidedFixtures(tournament));
  const [teamA, teamB] = [entryAId, entryBId].map(
    (entryId) => tournament.entries.find(({ id }) => id === entryId).playerIds,
  );
  const result = buildResult(season, teamB, teamA, { source: { type: 'fixture', tournamentId, fixtureId } });
  return season.pickItem([
    ...Array(7).fill([teamB[0], 'saveActivity', result]),
    [teamA[0], 'withdrawFromTournament', { tournamentId }],
  ]);
}

const ACTION_WEIGHTS = [
  [logFriendlyMatch, 12],
  [answerMatch, 24],
  [sendChallenge, 15],
  [advanceChallenge, 15],
  [changeMembership, 7],
  [createSession, 1],
  [changeRoster, 14],
  [advanceTournament, 7],
];

export const SEASON_ACTIONS = ACTION_WEIGHTS.flatMap(([action, weight]) => Array(weight).fill(action));
