import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { useHasNotificationPermission } from './notificationPermission';
import { registerPushDevice } from '../../../shared/api';
import { useAppNavigation } from '../../../shared/navigation';
import { invalidateClaim, queryKeys } from '../../../shared/query';
import { useServices } from '../../../shared/services';
import { useClaimsQuery } from '../../claims';
import { listNotifications } from '../domain/listNotifications';

export function useReminderNotifications() {
  const hasPermission = useHasNotificationPermission() ?? false;
  useLocalSchedule(hasPermission);
  usePushRegistration(hasPermission);
  useNotificationTaps();
}

/** Reschedules after every sync of the claims list. */
function useLocalSchedule(hasPermission: boolean) {
  const { t } = useTranslation('reminders');
  const { notifications } = useServices();
  const claims = useClaimsQuery().data?.claims;

  useEffect(() => {
    if (hasPermission && claims) {
      notifications.replaceScheduled(claims.flatMap(claim => listNotifications(claim, t)));
    }
  }, [hasPermission, claims, notifications, t]);
}

/** A query, so that a failed registration is repeated on reconnecting or returning to the app. */
function usePushRegistration(hasPermission: boolean) {
  const { notifications } = useServices();
  useQuery({
    queryKey: queryKeys.pushDevice,
    async queryFn() {
      const device = await notifications.getPushDevice();
      if (device) {
        await registerPushDevice(device);
      }
      return device;
    },
    enabled: hasPermission,
    staleTime: Infinity,
  });
}

function useNotificationTaps() {
  const { notifications } = useServices();
  const navigation = useAppNavigation();
  const queryClient = useQueryClient();
  const showClaim = useEffectEvent((claimId: string) => {
    // Nothing else refetches a claim that is already on screen.
    invalidateClaim(queryClient, claimId);
    // Without `pop`, a claim lower in the stack moves to the top, above its own viewer.
    navigation.navigate('ClaimDetail', { claimId, screen: 'Timeline' }, { pop: true });
  });
  useEffect(() => notifications.subscribeToTaps(claimId => showClaim(claimId)), [notifications]);
}
