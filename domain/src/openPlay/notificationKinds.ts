import type { NotificationDefinitions } from '../notifications/definition';

export const openPlayNotificationKinds = {} satisfies NotificationDefinitions;
