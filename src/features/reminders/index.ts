export { NextReminderCard } from './components/NextReminderCard';
export { useRequestNotificationPermission } from './hooks/notificationPermission';
export { useReminderNotifications } from './hooks/useReminderNotifications';
