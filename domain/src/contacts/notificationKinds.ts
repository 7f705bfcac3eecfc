import type { NotificationDefinitions } from '../notifications/definition';

export const contactNotificationKinds = {
  contact_requested: {
    category: 'contacts',
    formatText: ({ actorName }) => `${actorName} wants to add you as a contact.`,
  },
  contact_added: {
    category: 'contacts',
    formatText: ({ actorName }) => `You and ${actorName} are now contacts.`,
  },
} satisfies NotificationDefinitions;
