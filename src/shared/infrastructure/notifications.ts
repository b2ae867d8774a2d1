import { t } from 'i18next';
import { Platform } from 'react-native';
import notifee, {
  AlarmType,
  AndroidImportance,
  AuthorizationStatus,
  EventType,
  TriggerType,
  type Event,
  type Notification,
  type NotificationSettings,
} from 'react-native-notify-kit';

import type { Notifications, ScheduledNotification } from '../services';
import NativePushRegistration from './specs/NativePushRegistration';
import palette from '../theme/palette.json';

const CHANNEL_ID = 'reminders';
/** iOS keeps 64 scheduled notifications for an app, and some Android phones 50. */
const MAX_SCHEDULED_COUNT = 50;
/** The library rejects a time that has passed when it validates the trigger. */
const MIN_LEAD_TIME_MS = 5000;

/** Call once from the entry point, so that the tap handlers exist before any screen does. */
export function createNotifications(): Notifications {
  let activeReplacement: Promise<unknown> = Promise.resolve();
  return {
    requestPermission: async () => isAuthorized(await notifee.requestPermission()),
    hasPermission: async () => isAuthorized(await notifee.getNotificationSettings()),

    async getPushDevice() {
      const registration = await NativePushRegistration?.registerDevice();
      if (!registration) {
        return null;
      }
      const { token, isSandbox } = registration;
      return { token, environment: isSandbox ? 'sandbox' : 'production' };
    },

    // One replacement at a time: an earlier one must not schedule after sign-out has canceled.
    replaceScheduled(notifications) {
      const replacement = activeReplacement.then(() => replaceTriggers(notifications));
      activeReplacement = Promise.allSettled([replacement]);
      return replacement;
    },

    subscribeToTaps: observeTaps(),
  };
}

function isAuthorized({ authorizationStatus }: NotificationSettings): boolean {
  return authorizationStatus >= AuthorizationStatus.AUTHORIZED;
}

async function replaceTriggers(notifications: ScheduledNotification[]): Promise<void> {
  await notifee.cancelTriggerNotifications();
  await notifee.createChannel({
    id: CHANNEL_ID,
    name: t('settings:reminders.channelName'),
    importance: AndroidImportance.HIGH,
    sound: 'default',
  });
  const upcomingNotifications = notifications
    .filter(({ at }) => at.getTime() > Date.now() + MIN_LEAD_TIME_MS)
    .sort((first, second) => first.at.getTime() - second.at.getTime())
    .slice(0, MAX_SCHEDULED_COUNT);
  await Promise.all(upcomingNotifications.map(createTrigger));
}

function createTrigger({ claimId, at, ...content }: ScheduledNotification): Promise<string> {
  return notifee.createTriggerNotification(
    {
      ...content,
      data: { claim_id: claimId },
      android: {
        channelId: CHANNEL_ID,
        smallIcon: 'ic_notification',
        color: palette.light.primary,
      },
      ios: { sound: 'default' },
    },
    {
      type: TriggerType.TIMESTAMP,
      timestamp: at.getTime(),
      // An inexact alarm needs no permission.
      alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
    },
  );
}

/** The library reports a tap on a push too, with the payload's own keys as `data`. */
function observeTaps(): Notifications['subscribeToTaps'] {
  const listeners = new Set<(claimId: string) => void>();
  let pendingClaimId: unknown;

  function emitPendingTap() {
    const claimId = pendingClaimId;
    if (typeof claimId === 'string' && listeners.size > 0) {
      pendingClaimId = undefined;
      listeners.forEach(listener => listener(claimId));
    }
  }

  function handleTap(notification?: Notification) {
    pendingClaimId = notification?.data?.claim_id ?? pendingClaimId;
    emitPendingTap();
  }

  async function handleEvent({ type, detail }: Event) {
    if (type === EventType.PRESS) {
      handleTap(detail.notification);
    }
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);
  // iOS reports the tap that launched the app as an event.
  if (Platform.OS === 'android') {
    notifee.getInitialNotification().then(initial => handleTap(initial?.notification));
  }

  return listener => {
    listeners.add(listener);
    emitPendingTap();
    return () => listeners.delete(listener);
  };
}
