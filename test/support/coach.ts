import { createId, createPlayer, createTestContext, readCollection } from './server';
import { askCoach } from '../../backend/src/coach/askCoach';

export async function grantCoachConsent(player) {
  await createTestContext()
    .collections.getSettingsRef(player.id)
    .set({ hasCoachConsent: true }, { merge: true });
}

export async function createCoachedPlayer(name = 'Maya Chen') {
  const player = await createPlayer(name);
  await grantCoachConsent(player);
  return player;
}

/** Runs the real handler as `player`. `overrides` replaces fields of the context, such as `now`. */
export function askCoachAs(player, coachClient, input = {}, overrides = {}) {
  const authTimeSeconds = Math.floor(Date.now() / 1000);
  const context = createTestContext({ userId: player.id, authTimeSeconds, coachClient, ...overrides });
  return askCoach(context, {
    id: createId(),
    kind: 'typed',
    text: 'Why?',
    opponentId: null,
    sport: null,
    ...input,
  });
}

export function readCoachMessages(player, filters) {
  return readCollection(`users/${player.id}/coachMessages`, filters);
}
