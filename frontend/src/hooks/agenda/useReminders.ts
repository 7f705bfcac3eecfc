import type { AppLink, NotificationCategory } from '@crosscourt/domain';
import { useEffect } from 'react';

import { useServices } from '../../context/ServicesContext';
import type { Reminder } from '../../device/types';
import { useNow } from '../useNow';
import { useSettings } from '../users';
import { buildReminders } from './buildReminders';
import { useAgenda } from './useAgenda';

const LINK_CATEGORIES: Record<AppLink['type'], NotificationCategory> = {
  match: 'matches',
  ladder: 'ladders',
  tournament: 'tournaments',
  session: 'openPlay',
  thread: 'messages',
  group: 'groups',
  post: 'groups',
  invite: 'groups',
  profile: 'contacts',
};

/** Keeps the phone's scheduled reminders equal to the viewer's agenda. */
export function useReminders(): void {
  const { push } = useServices();
  const { mutedCategories } = useSettings();
  const reminders = buildReminders(useAgenda(), useNow()).filter(
    ({ link }) => !link || !mutedCategories.includes(LINK_CATEGORIES[link.type]),
  );

  // The agenda is rebuilt on every render; the JSON changes only when a reminder does.
  const remindersJson = JSON.stringify(reminders);

  useEffect(() => {
    void push.setReminders(JSON.parse(remindersJson) as Reminder[]);
  }, [push, remindersJson]);
}
