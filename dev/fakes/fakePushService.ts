import type { PushMessage, PushPayload, PushService, Reminder } from '../../frontend/src/device/types';

export interface FakePushService extends PushService {
  sentMessages: { userId: string; payload: PushPayload }[];
  reminders: Reminder[];
  /** Simulates a tap on a delivered notification. */
  openMessage: (payload: PushPayload) => void;
}

/** Returns a `PushService` that logs each send and replays it to the `onMessage` handlers. */
export function createFakePushService(logSend?: (line: string) => void): FakePushService {
  const handlers = new Set<(message: PushMessage) => void>();

  function replayMessage(message: PushMessage): void {
    for (const handler of handlers) handler(message);
  }

  const service: FakePushService = {
    sentMessages: [],
    reminders: [],
    register: () => Promise.resolve('fake-push-token'),
    onMessage(handler) {
      handlers.add(handler);
      return () => handlers.delete(handler);
    },
    send(userId, payload) {
      service.sentMessages.push({ userId, payload });
      logSend?.(`Push to ${userId}: ${payload.body}`);
      replayMessage({ ...payload, isOpened: false });
      return Promise.resolve();
    },
    setReminders(reminders) {
      service.reminders = reminders;
      return Promise.resolve();
    },
    openMessage: (payload) => replayMessage({ ...payload, isOpened: true }),
  };
  return service;
}
