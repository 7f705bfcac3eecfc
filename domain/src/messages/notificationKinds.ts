import type { NotificationDefinitions } from '../notifications/definition';

export const messageNotificationKinds = {} satisfies NotificationDefinitions;
