import { useQuery, useQueryClient } from '@tanstack/react-query';

import { queryKeys } from '../../../shared/query';
import { useServices } from '../../../shared/services';

/**
 * Undefined until the phone has answered. A query, so that a change in the phone's settings is
 * noticed on returning to the app.
 */
export function useHasNotificationPermission(): boolean | undefined {
  const { notifications } = useServices();
  const query = useQuery({
    queryKey: queryKeys.notificationPermission,
    queryFn: () => notifications.hasPermission(),
  });
  return query.data;
}

/** The system asks the user only once. The function returns whether notifications are allowed. */
export function useRequestNotificationPermission(): () => Promise<boolean> {
  const { notifications } = useServices();
  const queryClient = useQueryClient();
  return async () => {
    const hasPermission = await notifications.requestPermission();
    queryClient.setQueryData(queryKeys.notificationPermission, hasPermission);
    return hasPermission;
  };
}
