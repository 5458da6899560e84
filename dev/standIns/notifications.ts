import type {
  NotificationContent,
  NotificationsPort,
  ScheduledNotification,
} from '@/ports/notifications';

export interface FakeNotifications extends NotificationsPort {
  shownNotifications: NotificationContent[];
  /** By id. None is ever delivered. */
  scheduledNotifications: Map<string, ScheduledNotification>;
}

export function createFakeNotifications(): FakeNotifications {
  const shownNotifications: NotificationContent[] = [];
  const scheduledNotifications = new Map<string, ScheduledNotification>();
  return {
    shownNotifications,
    scheduledNotifications,
    showNotification: async (content) => void shownNotifications.push(content),
    scheduleNotification: async (notification) =>
      void scheduledNotifications.set(notification.id, notification),
    cancelNotification: async (id) => void scheduledNotifications.delete(id),
  };
}
