import type { NotificationDefinitions } from '../notifications/definition';

export const feedNotificationKinds = {} satisfies NotificationDefinitions;
