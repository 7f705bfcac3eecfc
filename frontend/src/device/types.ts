import type { AppLink, Coordinates, Instant } from '@crosscourt/domain';
import type { View } from 'react-native';

type Unsubscribe = () => void;

export interface NetworkStatus {
  /** Calls `listener` with the current status and after each change. */
  subscribe: (listener: (isOnline: boolean) => void) => Unsubscribe;
}

export interface IncomingLinks {
  /** Calls `listener` with the URL that launched the app, if any, and with each later one. */
  subscribe: (listener: (url: string) => void) => Unsubscribe;
}

export interface PushPayload {
  title: string;
  body: string;
  link: AppLink | null;
}

export interface PushMessage extends PushPayload {
  /** True if the player tapped the notification, false if it has only been delivered. */
  isOpened: boolean;
}

export interface Reminder extends PushPayload {
  time: Instant;
}

export interface PushService {
  /** Asks for permission. Returns the device's token, or null if it is refused or there is none. */
  register: () => Promise<string | null>;
  onMessage: (handler: (message: PushMessage) => void) => Unsubscribe;
  send: (userId: string, payload: PushPayload) => Promise<void>;
  /** Replaces every scheduled reminder. */
  setReminders: (reminders: Reminder[]) => Promise<void>;
}

export type PositionResult =
  | { status: 'available'; coordinates: Coordinates }
  | { status: 'denied'; canAskAgain: boolean }
  | { status: 'unavailable' };

export interface LocationService {
  /** Asks for permission if needed. Resolves within a few seconds of the answer, and never rejects. */
  getPosition: () => Promise<PositionResult>;
}

export interface SharingService {
  shareText: (message: string) => Promise<void>;
  shareJsonFile: (fileName: string, json: string) => Promise<void>;
  /** Deletes the files that `shareJsonFile` wrote. The receiving app may read them long after it returns. */
  deleteSharedFiles: () => void;
  /** Shares `view` as a PNG of the given size in pixels. The view needs `collapsable={false}` and a background. */
  shareViewImage: (view: View, size: { width: number; height: number }) => Promise<void>;
}

export interface CalendarEvent {
  title: string;
  start: Instant;
  end: Instant;
  location: string;
  notes: string;
}

export interface CalendarService {
  /** Opens the system's event dialog. Android does not report whether the event was saved. */
  openEventDialog: (event: CalendarEvent) => Promise<'closed' | 'denied'>;
}

export interface PhotoPicker {
  /** Returns the chosen photo as a small square JPEG in base64, or null if the player cancels. */
  pickPhoto: () => Promise<string | null>;
}

export interface DateTimePickerProps {
  mode: 'date' | 'datetime';
  value: Instant;
  minimum?: Instant;
  maximum?: Instant;
  onChange: (value: Instant) => void;
}
