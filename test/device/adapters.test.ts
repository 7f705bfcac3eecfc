import * as Calendar from 'expo-calendar/legacy';
import * as Location from 'expo-location';
import * as Notifications from 'expo-notifications';
import { shareAsync } from 'expo-sharing';
import { PixelRatio, Platform } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import { deviceCalendarService } from '../../frontend/src/device/calendarService';
import { deviceLocationService } from '../../frontend/src/device/locationService';
import { createDevicePushService } from '../../frontend/src/device/pushService';
import { deviceSharingService } from '../../frontend/src/device/sharingService';

jest.mock('expo-calendar/legacy', () => ({
  createEventInCalendarAsync: jest.fn(),
  requestCalendarPermissionsAsync: jest.fn(),
}));
jest.mock('expo-location', () => ({
  Accuracy: {},
  requestForegroundPermissionsAsync: jest.fn(),
  getLastKnownPositionAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
}));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn(async () => '/cache/card.png') }));
jest.mock('expo-notifications', () => ({
  AndroidImportance: {},
  SchedulableTriggerInputTypes: {},
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(async () => ({ granted: true })),
  getDevicePushTokenAsync: jest.fn(),
  cancelAllScheduledNotificationsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
}));

const CARD_SIZE = { width: 1080, height: 1350 };

afterEach(() => {
  jest.clearAllMocks();
  jest.useRealTimers();
});

describe('push', () => {
  it('returns no token when the device cannot issue one', async () => {
    Notifications.getDevicePushTokenAsync.mockRejectedValue(new Error('no google-services file'));

    expect(await createDevicePushService().register()).toBeNull();
  });

  it('schedules only the 64 soonest reminders', async () => {
    const reminders = Array.from({ length: 70 }, (_, index) => ({
      time: 70 - index,
      title: '',
      body: '',
      link: null,
    }));

    await createDevicePushService().setReminders(reminders);

    expect(
      Math.max(
        ...Notifications.scheduleNotificationAsync.mock.calls.map(([request]) => request.trigger.date),
      ),
    ).toBe(64);
  });
});

describe('location', () => {
  it('reports a permanent denial', async () => {
    Location.requestForegroundPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain: false });

    expect(await deviceLocationService.getPosition()).toEqual({ status: 'denied', canAskAgain: false });
  });

  it('gives up on a position after five seconds', async () => {
    jest.useFakeTimers();
    Location.requestForegroundPermissionsAsync.mockResolvedValue({ granted: true });
    Location.getCurrentPositionAsync.mockReturnValue(new Promise(() => {}));

    const position = deviceLocationService.getPosition();
    await jest.advanceTimersByTimeAsync(5000);

    expect(await position).toEqual({ status: 'unavailable' });
  });
});

describe('sharing', () => {
  it('turns a bare path into a file URL', async () => {
    await deviceSharingService.shareViewImage({}, CARD_SIZE);

    expect(shareAsync.mock.calls[0][0]).toBe('file:///cache/card.png');
  });

  it('requests the image size in the unit of the platform', async () => {
    jest.spyOn(PixelRatio, 'get').mockReturnValue(3);

    await deviceSharingService.shareViewImage({}, CARD_SIZE);

    expect(captureRef.mock.calls[0][1]).toMatchObject(
      Platform.select({ ios: { width: 360, height: 450 }, android: CARD_SIZE }),
    );
  });
});

describe('calendar', () => {
  it.each([
    ['16.4', Platform.select({ ios: 'denied', android: 'closed' })],
    ['17.0', 'closed'],
  ])('without permission on system version %s reports %s', async (version, expectedResult) => {
    jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
    Calendar.requestCalendarPermissionsAsync.mockResolvedValue({ granted: false });

    expect(await deviceCalendarService.openEventDialog({ title: 'Tennis', start: 0, end: 1 })).toBe(
      expectedResult,
    );
  });
});
