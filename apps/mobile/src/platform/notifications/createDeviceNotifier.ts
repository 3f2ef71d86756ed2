import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import type { LocalNotification, Notifier } from './Notifier';

const ANDROID_CHANNEL_ID = 'alerts';
const VIBRATION_PATTERN_MS = [0, 400, 200, 400];

export function createDeviceNotifier(): Notifier {
  // Without a handler, a notification is discarded while the app is in the foreground.
  Notifications.setNotificationHandler({
    handleNotification: () =>
      Promise.resolve({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: true,
        shouldSetBadge: false,
      }),
  });

  return {
    async requestPermission() {
      await createAndroidChannel();
      const { granted } = await Notifications.requestPermissionsAsync({
        ios: { allowAlert: true, allowSound: true },
      });
      return granted;
    },

    showNotification: (notification) =>
      submitNotification(notification, { channelId: ANDROID_CHANNEL_ID }),

    scheduleNotification: (notification, delayMs) =>
      submitNotification(notification, {
        type: Notifications.SchedulableTriggerInputTypes.TIME_INTERVAL,
        // iOS rejects an interval of 0.
        seconds: Math.max(1, Math.round(delayMs / 1000)),
        channelId: ANDROID_CHANNEL_ID,
      }),

    async cancelNotification(id) {
      await Notifications.cancelScheduledNotificationAsync(id);
      await Notifications.dismissNotificationAsync(id);
    },
  };
}

async function submitNotification(
  { id, title, body }: LocalNotification,
  trigger: Notifications.NotificationTriggerInput,
): Promise<void> {
  await createAndroidChannel();
  await Notifications.scheduleNotificationAsync({
    identifier: id,
    content: { title, body, sound: true },
    trigger,
  });
}

/** Android keeps an existing channel, including the user's changes to it. */
async function createAndroidChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(ANDROID_CHANNEL_ID, {
    name: 'Alerts',
    importance: Notifications.AndroidImportance.HIGH,
    enableVibrate: true,
    vibrationPattern: VIBRATION_PATTERN_MS,
  });
}
