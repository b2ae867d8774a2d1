import { MutationCache, QueryClient } from '@tanstack/react-query';

import { getErrorMessage } from '../api';
import { showToast } from '../ui';

declare module '@tanstack/react-query' {
  interface Register {
    /** Set `hasInlineError` when the screen shows the failure itself, instead of a toast. */
    mutationMeta: { hasInlineError?: boolean };
  }
}

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // `networkMode: 'always'` makes a request fail without a connection instead of pausing.
      queries: { networkMode: 'always', refetchOnReconnect: true, retry: false, gcTime: Infinity },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
    mutationCache: new MutationCache({
      onError(error, _variables, _result, mutation) {
        if (!mutation.meta?.hasInlineError) {
          showToast('error', getErrorMessage(error));
        }
      },
    }),
  });
}
