import type { NotificationDefinitions } from '../notifications/definition';

export const ladderNotificationKinds = {} satisfies NotificationDefinitions;
