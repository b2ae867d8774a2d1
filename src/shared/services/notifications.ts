export interface ScheduledNotification {
  /** A push with the same identifier replaces this notification, so that the user sees one. */
  id: string;
  title: string;
  body: string;
  claimId: string;
  at: Date;
}

export interface PushDevice {
  /** The APNs device token, in hexadecimal. */
  token: string;
  environment: 'production' | 'sandbox';
}

export interface Notifications {
  /** Shows the system's prompt if it is unanswered. Returns whether notifications are allowed. */
  requestPermission(): Promise<boolean>;
  hasPermission(): Promise<boolean>;
  /** Null on Android, which gets no push, and when APNs gives no token. */
  getPushDevice(): Promise<PushDevice | null>;
  /** Cancels every scheduled notification, then schedules those whose `at` is in the future. */
  replaceScheduled(notifications: ScheduledNotification[]): Promise<void>;
  /** Also reports the tap that launched the app. Returns a function that unsubscribes. */
  subscribeToTaps(listener: (claimId: string) => void): () => void;
}
