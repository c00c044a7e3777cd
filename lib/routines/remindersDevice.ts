import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { z } from 'zod';
import type { Permission, Reminders, ReminderTarget } from './reminders';

const CHANNEL_ID = 'routines';

const targetSchema = z.object({ childId: z.string(), planId: z.string(), date: z.string() });

export function createDeviceReminders(): Reminders {
  // With no handler, a reminder is not shown while the app is open.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  let hasChannel = false;

  /** Android prompts for permission only once a channel exists, and a restored phone has none. */
  async function ensureChannel(): Promise<void> {
    if (!hasChannel) await createChannel();
    hasChannel = true;
  }

  return {
    getPermission: async () => {
      // A fresh Android install reads "denied", and differs from a refusal only by `canAskAgain`.
      const { status, canAskAgain } = await Notifications.getPermissionsAsync();
      if (status === 'granted') return (await isChannelBlocked()) ? 'denied' : 'granted';
      return canAskAgain ? 'notAsked' : 'denied';
    },
    requestPermission: async (): Promise<Permission> => {
      await ensureChannel();
      const { status } = await Notifications.requestPermissionsAsync();
      return status === 'granted' ? 'granted' : 'denied';
    },
    schedule: async ({ id, instant, title, body, target }) => {
      await ensureChannel();
      await Notifications.scheduleNotificationAsync({
        identifier: id,
        content: { title, body, sound: true, data: target ?? {} },
        trigger: {
          type: Notifications.SchedulableTriggerInputTypes.DATE,
          date: instant,
          channelId: CHANNEL_ID,
        },
      });
    },
    cancel: async (ids) => {
      await Promise.all(ids.map((id) => Notifications.cancelScheduledNotificationAsync(id)));
    },
    onTap,
    dismissExcept: async (childIds) => {
      for (const shown of await Notifications.getPresentedNotificationsAsync()) {
        const target = targetOf(shown);
        if (target && !childIds.includes(target.childId)) {
          await Notifications.dismissNotificationAsync(shown.request.identifier);
        }
      }
    },
  };
}

async function createChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Routine reminders',
    importance: Notifications.AndroidImportance.HIGH,
  });
}

async function isChannelBlocked(): Promise<boolean> {
  if (Platform.OS !== 'android') return false;
  const channel = await Notifications.getNotificationChannelAsync(CHANNEL_ID);
  return channel?.importance === Notifications.AndroidImportance.NONE;
}

function onTap(listener: (target: ReminderTarget) => void): () => void {
  function report(response: Notifications.NotificationResponse | null): void {
    if (!response) return;
    Notifications.clearLastNotificationResponse();
    const target = targetOf(response.notification);
    if (target) listener(target);
  }

  report(Notifications.getLastNotificationResponse());
  const subscription = Notifications.addNotificationResponseReceivedListener(report);
  return () => subscription.remove();
}

function targetOf(notification: Notifications.Notification): ReminderTarget | undefined {
  return targetSchema.safeParse(notification.request.content.data).data;
}
