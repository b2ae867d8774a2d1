import { useState } from 'react';

/** Props for a list or a `RefreshControl`. The spinner ignores background refetches. */
export function usePullToRefresh(refetch?: () => Promise<unknown>) {
  const [isRefreshing, setIsRefreshing] = useState(false);
  return {
    refreshing: isRefreshing,
    async onRefresh() {
      setIsRefreshing(true);
      await refetch?.();
      setIsRefreshing(false);
    },
  };
}
