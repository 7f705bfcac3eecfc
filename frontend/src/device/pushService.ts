import { appLinkSchema, sortByKey } from '@crosscourt/domain';
import * as Notifications from 'expo-notifications';

import type { PushMessage, PushPayload, PushService, Reminder } from './types';

const CHANNEL_ID = 'default';

/** iOS keeps only this many scheduled notifications. */
const MAX_REMINDER_COUNT = 64;

function buildContent({ title, body, link }: PushPayload): Notifications.NotificationContentInput {
  return { title, body, data: link ?? {} };
}

function buildMessage({ request: { content } }: Notifications.Notification, isOpened: boolean): PushMessage {
  const link = appLinkSchema.safeParse(content.data).data ?? null;
  return { title: content.title ?? '', body: content.body ?? '', link, isOpened };
}

async function registerDevice(): Promise<string | null> {
  // Android 13 shows its permission prompt only once a channel exists.
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Matches and messages',
    importance: Notifications.AndroidImportance.HIGH,
  });
  const { granted } = await Notifications.requestPermissionsAsync();
  if (!granted) return null;

  // Android rejects without a google-services file. Local notifications need no token.
  return Notifications.getDevicePushTokenAsync().then(
    ({ data }) => String(data),
    () => null,
  );
}

function subscribeToMessages(handler: (message: PushMessage) => void): () => void {
  function handleResponse({ notification }: Notifications.NotificationResponse): void {
    Notifications.clearLastNotificationResponse();
    handler(buildMessage(notification, true));
  }

  const launchResponse = Notifications.getLastNotificationResponse();
  if (launchResponse) handleResponse(launchResponse);

  const subscriptions = [
    Notifications.addNotificationReceivedListener((notification) =>
      handler(buildMessage(notification, false)),
    ),
    Notifications.addNotificationResponseReceivedListener(handleResponse),
  ];
  return () => subscriptions.forEach((subscription) => subscription.remove());
}

async function replaceReminders(reminders: Reminder[]): Promise<void> {
  await Notifications.cancelAllScheduledNotificationsAsync();

  for (const reminder of sortByKey(reminders, ({ time }) => time).slice(0, MAX_REMINDER_COUNT)) {
    await Notifications.scheduleNotificationAsync({
      content: buildContent(reminder),
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.DATE,
        date: reminder.time,
        channelId: CHANNEL_ID,
      },
    });
  }
}

/** Returns a `PushService` that shows local notifications on this phone. */
export function createDevicePushService(): PushService {
  Notifications.setNotificationHandler({
    handleNotification: () =>
      Promise.resolve({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: false,
        shouldSetBadge: false,
      }),
  });

  // Interleaved replacements would leave the reminders of both scheduled.
  let previousReplacement: Promise<unknown> = Promise.resolve();

  return {
    register: registerDevice,
    onMessage: subscribeToMessages,
    async send(_userId, payload) {
      await Notifications.scheduleNotificationAsync({
        content: buildContent(payload),
        trigger: { channelId: CHANNEL_ID },
      });
    },
    setReminders(reminders) {
      const replacement = previousReplacement.then(() => replaceReminders(reminders));
      previousReplacement = Promise.allSettled([replacement]);
      return replacement;
    },
  };
}
