import { createHash } from 'node:crypto';

import { DAY_MS, DomainError, HOUR_MS } from '@crosscourt/domain';

import { getUndecidedFixtures, SEASON_ACTIONS } from './seasonActions';
import { processDeadlines } from '../../../backend/src/processDeadlines';
import { createRecordingMailer } from '../../fakes/recordingMailer';
import { createLadderClub } from '../../support/ladders';
import { createTestContext, readCollection, readDocument } from '../../support/server';

const ACTION_INTERVAL_MS = 2 * HOUR_MS;
const CLOSING_INTERVAL_MS = 10 * DAY_MS;
const DELETED_PLAYER_SHARE = 0.1;

async function createSeason({ playerCount, actionCount, seed }) {
  const { admin, players, groupId, ladderId } = await createLadderClub(playerCount);
  let drawCount = 0;
  let idCount = 0;

  function pickItem(items) {
    return items[
      createHash('sha256').update(`${seed}/${drawCount++}`).digest().readUInt32BE() % items.length
    ];
  }

  function pickUserIds(count) {
    const userIds = new Set();
    while (userIds.size < count) userIds.add(pickItem(players).id);
    return [...userIds];
  }

  async function readMatches(status) {
    return (await readCollection('activities', { status })).filter(({ id }) => id.startsWith(groupId));
  }

  return {
    groupId,
    ladderId,
    adminId: admin.id,
    accounts: [admin, ...players],
    sessionIds: [],
    deletedIds: [],
    /** How often each command succeeded. */
    successCounts: {},
    // The season ends before the real time, so it passes no deadline of another test.
    now: Date.now() - actionCount * ACTION_INTERVAL_MS - 4 * CLOSING_INTERVAL_MS,
    pickItem,
    pickUserIds,
    pickUserId: () => pickItem(players).id,
    createId: () => `${groupId}-${String(idCount++).padStart(6, '0')}`,
    readLadder: () => readDocument(`ladders/${ladderId}`),
    readMatches,
    readUnconfirmedMatches: async () => [
      ...(await readMatches('pending')),
      ...(await readMatches('disputed')),
    ],
  };
}

/** A refusal is a valid outcome of a random action. Any other error fails the season. */
async function attemptCall(season, [userId, name, input]) {
  try {
    await season.accounts.find(({ id }) => id === userId).runCommand(name, input, { now: season.now });
    season.successCounts[name] = (season.successCounts[name] ?? 0) + 1;
  } catch (error) {
    if (!(error instanceof DomainError) || error.code === 'invalid_input') throw error;
  }
}

function runDeadlines(season) {
  return processDeadlines(createTestContext({ now: season.now, mailer: createRecordingMailer() }));
}

async function pickCall(season) {
  return (await season.pickItem(SEASON_ACTIONS)(season)) ?? pickCall(season);
}

async function playAction(season) {
  const call = await pickCall(season);

  const sendCall = season.pickItem([
    ...Array(26).fill(() => attemptCall(season, call)),
    ...Array(4).fill(() => attemptCall(season, call).then(() => attemptCall(season, call))),
    () => Promise.all([attemptCall(season, call), attemptCall(season, call)]),
    () =>
      pickCall(season).then((otherCall) =>
        Promise.all([attemptCall(season, call), attemptCall(season, otherCall)]),
      ),
    () => Promise.all([attemptCall(season, call), runDeadlines(season)]),
  ]);
  await sendCall();
}

/** Takes the decisions that are left to the organiser, and lets every deadline pass. */
async function closeSeason(season) {
  const { adminId, groupId } = season;

  for (const { id: activityId, revision } of await season.readMatches('disputed')) {
    await attemptCall(season, [
      adminId,
      'resolveDispute',
      { activityId, revision, resolution: { type: 'uphold' } },
    ]);
  }
  for (let runCount = 0; runCount < 2; runCount++) {
    season.now += CLOSING_INTERVAL_MS;
    await runDeadlines(season);
  }
  for (let roundCount = 0; roundCount < 3; roundCount++) {
    for (const tournament of await readCollection('tournaments', { groupId, state: 'running' })) {
      for (const { id: fixtureId, entryAId } of getUndecidedFixtures(tournament)) {
        await attemptCall(season, [
          adminId,
          'awardWalkover',
          { tournamentId: tournament.id, fixtureId, winnerEntryId: entryAId },
        ]);
      }
    }
  }
}

/** Plays random actions through the real commands, with repeats, races, late deadline runs and deletions. */
export async function playSeason(settings) {
  const season = await createSeason(settings);
  const deletionInterval = Math.floor(
    settings.actionCount / (settings.playerCount * DELETED_PLAYER_SHARE + 0.5),
  );

  for (let actionNumber = 1; actionNumber <= settings.actionCount; actionNumber++) {
    season.now += ACTION_INTERVAL_MS;
    await playAction(season);

    if (actionNumber % deletionInterval === 0) {
      season.deletedIds.push(season.pickUserId());
      await attemptCall(season, [season.deletedIds.at(-1), 'deleteAccount', {}]);
    }
  }

  await closeSeason(season);
  return season;
}
