import type { NotificationDefinitions } from '../notifications/definition';

export const feedNotificationKinds = {
  announcement_pinned: {
    category: 'groups',
    formatText: ({ subject }) => `${subject} has a new announcement.`,
  },
  post_commented: {
    category: 'groups',
    formatText: ({ actorName }) => `${actorName} commented on your post.`,
  },
} satisfies NotificationDefinitions;
