import type { NotificationDefinition, NotificationDefinitions } from '../notifications/definition';

function defineKind(formatText: NotificationDefinition['formatText']): NotificationDefinition {
  return { category: 'tournaments', formatText };
}

export const tournamentNotificationKinds = {
  tournament_entered: defineKind(({ actorName, subject }) => `${actorName} entered you in ${subject}.`),
  tournament_withdrawn: defineKind(
    ({ actorName, subject }) => `${actorName} withdrew your entry from ${subject}.`,
  ),
  tournament_pair_invited: defineKind(
    ({ actorName, subject }) => `${actorName} asked you to be their partner in ${subject}.`,
  ),
  tournament_pair_accepted: defineKind(
    ({ actorName, subject }) => `${actorName} said yes. You’re entered together in ${subject}.`,
  ),
  tournament_pair_declined: defineKind(
    ({ actorName, subject }) => `${actorName} can’t be your partner in ${subject}.`,
  ),
  tournament_started: defineKind(({ subject }) => `${subject} has started. See who you play.`),
  tournament_fixture_ready: defineKind(({ subject }) => `Your next match in ${subject} is ready to play.`),
  tournament_walkover_won: defineKind(({ subject }) => `You won a match in ${subject} by walkover.`),
  tournament_walkover_lost: defineKind(
    ({ subject }) => `Your match in ${subject} was awarded to your opponent as a walkover.`,
  ),
  tournament_won: defineKind(({ subject }) => `You won ${subject}. Congratulations!`),
  tournament_finished: defineKind(({ subject }) => `${subject} has finished. See who won.`),
  tournament_cancelled: defineKind(({ actorName, subject }) => `${actorName} cancelled ${subject}.`),
} satisfies NotificationDefinitions;
