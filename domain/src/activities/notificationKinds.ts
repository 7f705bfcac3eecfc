import type { NotificationDefinitions } from '../notifications/definition';

export const activityNotificationKinds = {
  match_logged: {
    category: 'matches',
    isEmailed: true,
    formatText: ({ actorName }) =>
      `${actorName} logged a match with you. Confirm or dispute it within 72 hours.`,
  },
  match_logged_by_partner: {
    category: 'matches',
    formatText: ({ actorName }) => `${actorName} logged a doubles match you played together.`,
  },
  match_corrected: {
    category: 'matches',
    isEmailed: true,
    formatText: ({ actorName }) => `${actorName} corrected your match. Please check it again.`,
  },
  match_confirmed: {
    category: 'matches',
    formatText: ({ actorName }) => `${actorName} confirmed your match.`,
  },
  match_auto_confirmed: {
    category: 'matches',
    formatText: () => 'Your match was confirmed automatically after 72 hours.',
  },
  match_resolved: {
    category: 'matches',
    formatText: ({ actorName }) => `${actorName} settled your disputed match.`,
  },
  match_disputed: {
    category: 'matches',
    formatText: ({ actorName }) => `${actorName} disputed the score of your match.`,
  },
  dispute_needs_admin: {
    category: 'ladders',
    formatText: ({ subject }) => `A result on ${subject} is disputed and needs your decision.`,
  },
  match_voided: { category: 'matches', formatText: () => 'One of your matches is now void and won’t count.' },
  match_deleted: {
    category: 'matches',
    formatText: ({ actorName }) => `${actorName} deleted the match they logged with you.`,
  },
  match_saved_as_friendly: {
    category: 'matches',
    formatText: () =>
      'That challenge or fixture was no longer open, so your result was saved as a friendly match.',
  },
} satisfies NotificationDefinitions;
