import type { NotificationDefinitions } from '../notifications/definition';

/** `subject` is the session's place. */
export const openPlayNotificationKinds = {
  waitlist_promoted: {
    category: 'openPlay',
    isEmailed: true,
    formatText: ({ subject }) => `A spot opened up. You’re now playing at ${subject}.`,
  },
  session_invitation: {
    category: 'openPlay',
    formatText: ({ actorName, subject }) => `${actorName} invited you to play at ${subject}.`,
  },
  session_joined: {
    category: 'openPlay',
    formatText: ({ actorName, subject }) => `${actorName} joined your session at ${subject}.`,
  },
  session_left: {
    category: 'openPlay',
    formatText: ({ actorName, subject }) => `${actorName} left your session at ${subject}.`,
  },
  session_requested: {
    category: 'openPlay',
    formatText: ({ actorName, subject }) => `${actorName} asked to join your session at ${subject}.`,
  },
  session_request_approved: {
    category: 'openPlay',
    formatText: ({ actorName, subject }) =>
      `${actorName} approved your request. You’re playing at ${subject}.`,
  },
  session_request_waitlisted: {
    category: 'openPlay',
    formatText: ({ actorName, subject }) =>
      `${actorName} approved your request. The session at ${subject} is full, so you’re on the waitlist.`,
  },
  session_request_declined: {
    category: 'openPlay',
    formatText: ({ actorName, subject }) => `${actorName} declined your request to play at ${subject}.`,
  },
  session_updated: {
    category: 'openPlay',
    formatText: ({ actorName, subject }) =>
      `${actorName} changed the session at ${subject}. Check the details.`,
  },
  session_cancelled: {
    category: 'openPlay',
    formatText: ({ actorName, subject }) => `${actorName} cancelled the session at ${subject}.`,
  },
  session_transferred: {
    category: 'openPlay',
    formatText: ({ subject }) => `The host has left, so you’re now hosting the session at ${subject}.`,
  },
} satisfies NotificationDefinitions;
