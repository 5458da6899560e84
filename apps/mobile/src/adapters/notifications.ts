import { scheduleNotificationAsync, setNotificationHandler } from 'expo-notifications';

import type { NotificationsPort } from '@/ports/notifications';

export function createNotificationsAdapter(): NotificationsPort {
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
  };
}
