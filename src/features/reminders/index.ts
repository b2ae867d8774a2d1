export function useReminderNotifications() {}
export function useRequestNotificationPermission() {
  return async () => {};
}
