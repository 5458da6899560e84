export interface NotificationsPort {
  showNotification(content: { title: string; body: string }): Promise<void>;
}
