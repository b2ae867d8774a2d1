import type { Notifications, ScheduledNotification } from '../../src/shared/services';

/** `setTimeout` fires at once for a longer delay. */
const MAX_DELAY_MS = 2 ** 31 - 1;

const tapListeners = new Set<(claimId: string) => void>();
let timers: number[] = [];

/** Shows a browser notification, if the page is still open at its time. */
export const notifications: Notifications = {
  requestPermission: async () => (await Notification.requestPermission()) === 'granted',
  hasPermission: async () => Notification.permission === 'granted',
  getPushDevice: async () => null,
  async replaceScheduled(scheduledNotifications) {
    timers.forEach(clearTimeout);
    timers = scheduledNotifications.flatMap(notification => {
      const delayMs = notification.at.getTime() - Date.now();
      return delayMs > 0 && delayMs <= MAX_DELAY_MS
        ? [window.setTimeout(showNotification, delayMs, notification)]
        : [];
    });
  },
  subscribeToTaps(listener) {
    tapListeners.add(listener);
    return () => tapListeners.delete(listener);
  },
};

function showNotification({ id, title, body, claimId }: ScheduledNotification) {
  const notification = new Notification(title, { body, tag: id });
  notification.onclick = () => tapListeners.forEach(listener => listener(claimId));
}
