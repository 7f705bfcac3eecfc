import type { AppNotification } from '@crosscourt/domain';

import { type ListState, useLiveList } from './useLiveQuery';
import { type Mutation, useOnlineMutation } from './useOnlineMutation';
import {
  getNotificationsSpec,
  getUnreadNotificationsSpec,
  markAllNotificationsRead,
  markNotificationsRead,
} from '../api/notifications';
import { useUserId } from '../context/AccountContext';
import { useServices } from '../context/ServicesContext';

export function useNotifications(): ListState<AppNotification> {
  return useLiveList(getNotificationsSpec(useUserId()));
}

export function useUnreadNotifications(): AppNotification[] | undefined {
  return useLiveList(getUnreadNotificationsSpec(useUserId())).data;
}

/** A failure is silent, because the notification simply stays unread. */
export function useMarkNotificationRead(): Mutation<AppNotification> {
  const { firebase } = useServices();
  const userId = useUserId();
  return useOnlineMutation((notification) => markNotificationsRead(firebase, userId, [notification]), {
    onError: null,
  });
}

export function useMarkAllNotificationsRead(): Mutation<void> {
  const { firebase } = useServices();
  const userId = useUserId();
  return useOnlineMutation(() => markAllNotificationsRead(firebase, userId));
}
