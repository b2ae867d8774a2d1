import { changeLanguage } from 'i18next';
import { useEffect } from 'react';

import { useOfflinePrefetch } from './useOfflinePrefetch';
import { useUnfinishedPurchases } from '../features/credits';
import { useReminderNotifications } from '../features/reminders';
import { useAccountQuery } from '../shared/session';

/** Runs what must continue on every screen while a user is signed in. */
export function BackgroundTasks() {
  useAccountLanguage();
  useUnfinishedPurchases();
  useReminderNotifications();
  useOfflinePrefetch();
  return null;
}

function useAccountLanguage() {
  const language = useAccountQuery().data?.language;
  useEffect(() => {
    if (language) {
      changeLanguage(language);
    }
  }, [language]);
}
