export { useRequestNotificationPermission } from './hooks/notificationPermission';
export { useReminderNotifications } from './hooks/useReminderNotifications';
