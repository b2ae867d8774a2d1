import type { QueryClient } from '@tanstack/react-query';
import { experimental_createQueryPersister } from '@tanstack/react-query-persist-client';

import { version } from '../../../package.json';
import type { ClaimList } from '../api';
import type { KeyValueStorage } from '../services';
import { isPersistedKey, queryKeys } from './queryKeys';

/**
 * Restores the stored queries, then stores each later result. Each query has its own entry,
 * because Android cannot read a value above 2 MB.
 */
export async function persistQueries(
  queryClient: QueryClient,
  storage: KeyValueStorage,
): Promise<void> {
  const persister = experimental_createQueryPersister({
    maxAge: Infinity,
    // Another version of the app can expect other fields.
    buster: version,
    storage: {
      getItem: key => storage.getItem(key),
      setItem: (key, value) => storage.setItem(key, value),
      removeItem: key => storage.removeItem(key),
      entries: () => listEntries(storage),
    },
  });
  await persister.restoreQueries(queryClient);
  queryClient.getQueryCache().subscribe(event => {
    if (
      event.type === 'updated' &&
      event.action.type === 'success' &&
      isPersistedKey(event.query.queryKey)
    ) {
      // The lookup by key stores nothing once sign-out has cleared the client.
      persister.persistQueryByKey(event.query.queryKey, queryClient);
    }
  });
  subscribeToClaimDeletions(queryClient, claimId =>
    persister.removeQueries({ queryKey: queryKeys.claim(claimId) }),
  );
}

/** Reports each claim that leaves the list, which covers a deletion on another phone too. */
function subscribeToClaimDeletions(queryClient: QueryClient, listener: (claimId: string) => void) {
  const getClaims = () => queryClient.getQueryData<ClaimList>(queryKeys.claims)?.claims;
  let previousClaims = getClaims() ?? [];
  queryClient.getQueryCache().subscribe(() => {
    const claims = getClaims();
    if (claims && claims !== previousClaims) {
      const claimIds = new Set(claims.map(({ id }) => id));
      previousClaims.filter(({ id }) => !claimIds.has(id)).forEach(({ id }) => listener(id));
      previousClaims = claims;
    }
  });
}

async function listEntries(storage: KeyValueStorage): Promise<[string, string][]> {
  const keys = await storage.getAllKeys();
  return Promise.all(keys.map(async key => [key, (await storage.getItem(key)) ?? '']));
}
