import type { NotificationDefinitions } from '../notifications/definition';

export const messageNotificationKinds = {
  message_received: {
    category: 'messages',
    formatText: ({ actorName }) => `${actorName} sent you a message.`,
  },
  session_message_received: {
    category: 'messages',
    formatText: ({ actorName, subject }) => `${actorName} wrote in the chat of your session at ${subject}.`,
  },
  proposal_received: {
    category: 'messages',
    formatText: ({ actorName }) => `${actorName} proposed a match.`,
  },
  proposal_accepted: {
    category: 'messages',
    formatText: ({ actorName }) => `${actorName} accepted your match proposal.`,
  },
  proposal_declined: {
    category: 'messages',
    formatText: ({ actorName }) => `${actorName} declined your match proposal.`,
  },
  proposal_cancelled: {
    category: 'messages',
    formatText: ({ actorName }) => `${actorName} cancelled a match you were arranging.`,
  },
} satisfies NotificationDefinitions;
