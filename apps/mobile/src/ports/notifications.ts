export interface NotificationContent {
  title: string;
  body: string;
}

export interface ScheduledNotification extends NotificationContent {
  id: string;
  /** The delivery time, on the same clock as `Clock`. */
  t: number;
}

export interface NotificationsPort {
  showNotification(content: NotificationContent): Promise<void>;
  /** Replaces any with the same `id`. The system delivers it even after the process has ended. */
  scheduleNotification(notification: ScheduledNotification): Promise<void>;
  cancelNotification(id: string): Promise<void>;
}
