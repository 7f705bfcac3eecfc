import type { NotificationDefinitions } from '../notifications/definition';

export const groupNotificationKinds = {} satisfies NotificationDefinitions;
