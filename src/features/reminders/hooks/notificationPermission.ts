import { useQuery, useQueryClient } from '@tanstack/react-query';

import { queryKeys } from '../../../shared/query';
import { useServices } from '../../../shared/services';

/** A query, so that a change in the phone's settings is noticed on returning to the app. */
export function useHasNotificationPermission(): boolean {
  const { notifications } = useServices();
  const query = useQuery({
    queryKey: queryKeys.notificationPermission,
    queryFn: () => notifications.hasPermission(),
  });
  return query.data ?? false;
}

/** The system asks the user only once. Without permission, reminders appear only in the app. */
export function useRequestNotificationPermission(): () => Promise<void> {
  const { notifications } = useServices();
  const queryClient = useQueryClient();
  return async () => {
    queryClient.setQueryData(
      queryKeys.notificationPermission,
      await notifications.requestPermission(),
    );
  };
}
