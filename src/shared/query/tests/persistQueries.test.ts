import { waitFor } from '@testing-library/react-native';

import { buildClaim } from '../../../../test/builders/claim';
import { createFakeServices } from '../../../../test/fakes/services';
import { createQueryClient } from '../createQueryClient';
import { persistQueries } from '../persistQueries';
import { queryKeys } from '../queryKeys';

test('a claim that leaves the list is deleted from the storage', async () => {
  const storage = createFakeServices().openStorage('user');
  const claims = [buildClaim({ id: 'id-listed' }), buildClaim({ id: 'id-deleted' })];
  const queryClient = createQueryClient();
  await persistQueries(queryClient, storage);
  queryClient.setQueryData(queryKeys.claims, { claims });
  claims.forEach(claim => queryClient.setQueryData(queryKeys.claim(claim.id), claim));
  const listClaimKeys = async () => (await storage.getAllKeys()).filter(key => key.includes('id-'));
  await waitFor(async () => expect(await listClaimKeys()).toHaveLength(2));

  queryClient.setQueryData(queryKeys.claims, { claims: [claims[0]] });

  await waitFor(async () =>
    expect(await listClaimKeys()).toEqual([expect.stringContaining('id-listed')]),
  );
});
