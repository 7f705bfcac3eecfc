import type { LadderNotificationKind } from './notificationKinds';
import type { Challenge, Ladder } from './types';
import type { PostEvent } from '../feed/types';

/** A write that must commit in the same transaction as the ladder. */
export type LadderEffect =
  | { type: 'challenge'; challenge: Challenge }
  | { type: 'notification'; kind: LadderNotificationKind; recipientIds: string[]; actorId: string | null }
  | { type: 'post'; event: PostEvent; activityId: string | null };

/** The result of every rule that changes a ladder. A repeat returns the same `ladder` and no effects. */
export interface LadderUpdate {
  ladder: Ladder;
  effects: LadderEffect[];
}

export function buildNotification(
  kind: LadderNotificationKind,
  recipientIds: string[],
  actorId: string | null = null,
): LadderEffect {
  return { type: 'notification', kind, recipientIds, actorId };
}

export function addEffects({ ladder, effects }: LadderUpdate, ...newEffects: LadderEffect[]): LadderUpdate {
  return { ladder, effects: [...effects, ...newEffects] };
}

/** Calls `applyRule` for each of `challenges` in turn, passing it the ladder that the previous call returned. */
export function updateEachChallenge(
  ladder: Ladder,
  challenges: readonly Challenge[],
  applyRule: (ladder: Ladder, challenge: Challenge) => LadderUpdate,
): LadderUpdate {
  let update: LadderUpdate = { ladder, effects: [] };
  for (const challenge of challenges) {
    const nextUpdate = applyRule(update.ladder, challenge);
    update = { ladder: nextUpdate.ladder, effects: [...update.effects, ...nextUpdate.effects] };
  }
  return update;
}

/** Stores `challenge`, and keeps its copy in `ladder.openChallenges` for as long as it is open. */
export function saveChallenge(ladder: Ladder, challenge: Challenge): LadderUpdate {
  const otherChallenges = ladder.openChallenges.filter(({ id }) => id !== challenge.id);
  const openChallenges = challenge.closedAt === null ? [...otherChallenges, challenge] : otherChallenges;
  return { ladder: { ...ladder, openChallenges }, effects: [{ type: 'challenge', challenge }] };
}
