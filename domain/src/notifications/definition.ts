export const NOTIFICATION_CATEGORIES = [
  'matches',
  'ladders',
  'tournaments',
  'openPlay',
  'messages',
  'groups',
  'contacts',
] as const;
export type NotificationCategory = (typeof NOTIFICATION_CATEGORIES)[number];

export interface NotificationDefinition {
  category: NotificationCategory;
  /** True for events with a deadline, which also reach a closed app by e-mail. */
  isEmailed?: boolean;
  formatText: (values: { actorName: string; subject: string }) => string;
}

export type NotificationDefinitions = Record<string, NotificationDefinition>;
