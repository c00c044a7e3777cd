import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { createDeviceReminders } from '../../lib/routines/remindersDevice';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { NONE: 2, HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  getNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  getPresentedNotificationsAsync: jest.fn(),
  dismissNotificationAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
}));

const target = { childId: 'mina', planId: 'plan', date: '2026-05-04' };

beforeEach(() => jest.resetAllMocks());

function notification(data) {
  return { request: { identifier: data.childId, content: { data } } };
}

test.each([
  [{ status: 'denied', canAskAgain: true }, 'notAsked'],
  [{ status: 'denied', canAskAgain: false }, 'denied'],
  [{ status: 'granted', canAskAgain: true }, 'granted'],
])('a permission of %j is %s', async (answer, permission) => {
  Notifications.getPermissionsAsync.mockResolvedValue(answer);

  expect(await createDeviceReminders().getPermission()).toBe(permission);
});

test('a blocked channel counts as a refusal on Android alone', async () => {
  Notifications.getPermissionsAsync.mockResolvedValue({ status: 'granted' });
  Notifications.getNotificationChannelAsync.mockResolvedValue({
    importance: Notifications.AndroidImportance.NONE,
  });

  expect(await createDeviceReminders().getPermission()).toBe(
    Platform.OS === 'android' ? 'denied' : 'granted',
  );
});

test('only Android has a channel by the time permission is asked for', async () => {
  let channelsAtPrompt;
  Notifications.requestPermissionsAsync.mockImplementation(async () => {
    channelsAtPrompt = Notifications.setNotificationChannelAsync.mock.calls.length;
    return { status: 'granted' };
  });

  await createDeviceReminders().requestPermission();

  expect(channelsAtPrompt).toBe(Platform.OS === 'android' ? 1 : 0);
});

test('a reminder is scheduled for a fixed instant, under its own id', async () => {
  await createDeviceReminders().schedule({
    id: 'one',
    instant: 1234,
    title: 'Drops',
    body: 'For Mina',
    target,
  });

  expect(Notifications.scheduleNotificationAsync.mock.calls[0][0]).toMatchObject({
    identifier: 'one',
    content: { data: target },
    trigger: { type: 'date', date: 1234 },
  });
});

test('a reminder is shown while the app is open', async () => {
  createDeviceReminders();

  const [{ handleNotification }] = Notifications.setNotificationHandler.mock.calls[0];

  expect(await handleNotification()).toMatchObject({ shouldShowBanner: true });
});

test('the tap that launched the app is reported, and then cleared', () => {
  Notifications.getLastNotificationResponse.mockReturnValue({ notification: notification(target) });
  const listener = jest.fn();

  createDeviceReminders().onTap(listener);

  expect(listener).toHaveBeenCalledWith(target);
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
});

test("only a deleted child's delivered reminders are dismissed", async () => {
  Notifications.getPresentedNotificationsAsync.mockResolvedValue([
    notification(target),
    notification({ ...target, childId: 'theo' }),
  ]);

  await createDeviceReminders().dismissExcept(['theo']);

  expect(Notifications.dismissNotificationAsync.mock.calls).toEqual([['mina']]);
});
