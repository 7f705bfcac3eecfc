import type { NotificationDefinition, NotificationDefinitions } from '../notifications/definition';

function defineKind(
  formatText: NotificationDefinition['formatText'],
  { isEmailed = false } = {},
): NotificationDefinition {
  return { category: 'ladders', isEmailed, formatText };
}

export const ladderNotificationKinds = {
  challenge_received: defineKind(
    ({ actorName, subject }) =>
      `${actorName} challenged you on ${subject}. Answer in time to avoid a forfeit.`,
    { isEmailed: true },
  ),
  challenge_sent_by_partner: defineKind(
    ({ actorName, subject }) => `${actorName} sent a challenge for your pair on ${subject}.`,
  ),
  challenge_accepted: defineKind(
    ({ actorName, subject }) => `${actorName} accepted the challenge on ${subject}. Agree a time to play.`,
    { isEmailed: true },
  ),
  challenge_declined: defineKind(
    ({ actorName, subject }) => `${actorName} declined the challenge on ${subject}.`,
  ),
  challenge_withdrawn: defineKind(
    ({ actorName, subject }) => `${actorName} withdrew the challenge on ${subject}.`,
  ),
  challenge_cancelled: defineKind(
    ({ subject }) => `Your challenge on ${subject} was cancelled, with no points.`,
  ),
  challenge_won_by_forfeit: defineKind(({ subject }) => `You won your challenge on ${subject} by forfeit.`),
  challenge_lost_by_forfeit: defineKind(({ subject }) => `You forfeited a challenge on ${subject}.`),
  challenge_expired: defineKind(
    ({ subject }) => `Your challenge on ${subject} wasn’t played in time and has expired.`,
  ),
  challenge_reopened: defineKind(
    ({ subject }) => `Your challenge on ${subject} is open again, because its result was removed.`,
    { isEmailed: true },
  ),
  challenge_extended: defineKind(
    ({ actorName, subject }) => `${actorName} gave your challenge on ${subject} more time.`,
  ),
  ladder_entry_added: defineKind(({ actorName, subject }) => `${actorName} added you to ${subject}.`),
  ladder_entry_removed: defineKind(({ actorName, subject }) => `${actorName} removed you from ${subject}.`),
  ladder_away_ended: defineKind(
    ({ actorName, subject }) => `${actorName} ended your time away from ${subject}.`,
  ),
  ladder_partner_invited: defineKind(
    ({ actorName, subject }) => `${actorName} asked you to be their partner on ${subject}.`,
  ),
  ladder_partner_accepted: defineKind(
    ({ actorName, subject }) => `${actorName} is now your partner on ${subject}.`,
  ),
  ladder_partner_declined: defineKind(
    ({ actorName, subject }) => `${actorName} declined to be your partner on ${subject}.`,
  ),
  ladder_partner_left: defineKind(
    ({ actorName, subject }) => `${actorName} left ${subject}, so your pair is no longer on it.`,
  ),
} satisfies NotificationDefinitions;

export type LadderNotificationKind = keyof typeof ladderNotificationKinds;
