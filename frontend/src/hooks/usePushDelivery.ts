import {
  type AppLink,
  type AppNotification,
  formatNotificationText,
  getNotificationDefinition,
} from '@crosscourt/domain';
import { useEffect, useEffectEvent, useRef, useState } from 'react';

import { useUnreadNotifications } from './notifications';
import { getPlayerName, getUserQueryOptions, useSettings } from './users';
import { useAccount } from '../context/AccountContext';
import { useServices } from '../context/ServicesContext';
import { NOTIFICATION_CATEGORY_STYLES } from '../utils/notificationCategories';

/** Passes each notification that arrives while the app is running to `PushService.send`, once. */
export function usePushDelivery(isLinkInView: (link: AppLink) => boolean): void {
  const { push, firebase } = useServices();
  const { userId, queryClient } = useAccount();
  const { mutedCategories } = useSettings();
  const unreadNotifications = useUnreadNotifications();
  const [launchTime] = useState(Date.now);
  const deliveredKeys = useRef(new Set<string>());

  const deliverNotification = useEffectEvent(async (notification: AppNotification) => {
    const { category } = getNotificationDefinition(notification.kind);
    const { actorId, link } = notification;
    if (mutedCategories.includes(category) || (link && isLinkInView(link))) return;

    const actor =
      actorId === null ? null : await queryClient.ensureQueryData(getUserQueryOptions(firebase, actorId));
    const body = formatNotificationText(notification, getPlayerName(actor));
    await push.send(userId, { title: NOTIFICATION_CATEGORY_STYLES[category].name, body, link });
  });

  useEffect(() => {
    void push.register();
  }, [push]);

  useEffect(() => {
    for (const notification of unreadNotifications ?? []) {
      const key = `${notification.id}/${notification.createdAt}`;
      if (notification.createdAt < launchTime || deliveredKeys.current.has(key)) continue;

      deliveredKeys.current.add(key);
      // A refusal leaves the notification in the inbox, where the player still finds it.
      deliverNotification(notification).catch(() => undefined);
    }
  }, [unreadNotifications, launchTime]);
}
