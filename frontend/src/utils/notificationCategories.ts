import type { NotificationCategory } from '@crosscourt/domain';

import type { Tone } from '../theme/colors';
import type { IconName } from '../theme/icons';

export const NOTIFICATION_CATEGORY_STYLES: Record<
  NotificationCategory,
  { name: string; icon: IconName; tone: Tone }
> = {
  matches: { name: 'Matches', icon: 'checkmark-done-outline', tone: 'link' },
  ladders: { name: 'Ladders', icon: 'podium-outline', tone: 'success' },
  tournaments: { name: 'Tournaments', icon: 'trophy-outline', tone: 'warning' },
  openPlay: { name: 'Open play', icon: 'tennisball-outline', tone: 'success' },
  messages: { name: 'Messages', icon: 'chatbubbles-outline', tone: 'link' },
  groups: { name: 'Groups', icon: 'people-outline', tone: 'warning' },
  contacts: { name: 'Contacts', icon: 'person-add-outline', tone: 'link' },
};
