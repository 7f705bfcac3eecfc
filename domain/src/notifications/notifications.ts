import { activityNotificationKinds } from '../activities/notificationKinds';
import type { Instant } from '../common';
import type { NotificationDefinition } from './definition';
import { contactNotificationKinds } from '../contacts/notificationKinds';
import { feedNotificationKinds } from '../feed/notificationKinds';
import { groupNotificationKinds } from '../groups/notificationKinds';
import { ladderNotificationKinds } from '../ladders/notificationKinds';
import type { AppLink } from '../links/links';
import { messageNotificationKinds } from '../messages/notificationKinds';
import { openPlayNotificationKinds } from '../openPlay/notificationKinds';
import { tournamentNotificationKinds } from '../tournaments/notificationKinds';

const NOTIFICATION_KINDS = {
  ...activityNotificationKinds,
  ...contactNotificationKinds,
  ...feedNotificationKinds,
  ...groupNotificationKinds,
  ...ladderNotificationKinds,
  ...messageNotificationKinds,
  ...openPlayNotificationKinds,
  ...tournamentNotificationKinds,
};

export type NotificationKind = keyof typeof NOTIFICATION_KINDS;

/** Stored at `users/{userId}/notifications/{id}`. Holds user ids and never a player's name. */
export interface AppNotification {
  id: string;
  kind: NotificationKind;
  actorId: string | null;
  /** Name of the group, ladder, tournament or place concerned; empty if there is none. */
  subject: string;
  link: AppLink | null;
  isRead: boolean;
  isEmailPending: boolean;
  createdAt: Instant;
}

export function getNotificationDefinition(kind: NotificationKind): NotificationDefinition {
  return NOTIFICATION_KINDS[kind];
}

export function formatNotificationText({ kind, subject }: AppNotification, actorName: string): string {
  return getNotificationDefinition(kind).formatText({ actorName, subject });
}
