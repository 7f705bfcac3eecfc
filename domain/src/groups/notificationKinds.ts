import type { NotificationDefinitions } from '../notifications/definition';

export const groupNotificationKinds = {
  group_admin_granted: {
    category: 'groups',
    formatText: ({ subject }) => `You’re now an organiser of ${subject}.`,
  },
  group_admin_revoked: {
    category: 'groups',
    formatText: ({ subject }) => `You’re no longer an organiser of ${subject}.`,
  },
  group_member_removed: {
    category: 'groups',
    formatText: ({ subject }) => `An organiser removed you from ${subject}.`,
  },
  group_rejoin_allowed: {
    category: 'groups',
    formatText: ({ subject }) => `You can join ${subject} again.`,
  },
} satisfies NotificationDefinitions;
