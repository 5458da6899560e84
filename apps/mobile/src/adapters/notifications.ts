import {
  cancelScheduledNotificationAsync,
  SchedulableTriggerInputTypes,
  scheduleNotificationAsync,
  setNotificationHandler,
} from 'expo-notifications';

import type { Clock } from '@/ports/clock';
import type { NotificationsPort } from '@/ports/notifications';

export function createNotificationsAdapter(clock: Clock): NotificationsPort {
  // Without a handler, a notification is dropped while the app is in the foreground.
  setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    async showNotification({ title, body }) {
      await scheduleNotificationAsync({ content: { title, body, sound: true }, trigger: null });
    },

    async scheduleNotification({ id, t, title, body }) {
      await scheduleNotificationAsync({
        identifier: id,
        content: { title, body, sound: true },
        trigger: {
          type: SchedulableTriggerInputTypes.TIME_INTERVAL,
          seconds: Math.round((t - clock.getTimeMs()) / 1000),
        },
      });
    },

    cancelNotification: cancelScheduledNotificationAsync,
  };
}
