import type { NotificationsPort } from '@/ports/notifications';

export interface FakeNotifications extends NotificationsPort {
  shownNotifications: { title: string; body: string }[];
}

export function createFakeNotifications(): FakeNotifications {
  const shownNotifications: FakeNotifications['shownNotifications'] = [];
  return {
    shownNotifications,
    showNotification: async (content) => void shownNotifications.push(content),
  };
}
