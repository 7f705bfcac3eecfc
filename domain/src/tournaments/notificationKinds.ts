import type { NotificationDefinitions } from '../notifications/definition';

export const tournamentNotificationKinds = {} satisfies NotificationDefinitions;
