import { useQueryClient } from '@tanstack/react-query';

import { getErrorCode, getErrorMessage, openClaim } from '../../../shared/api';
import { useAppNavigation } from '../../../shared/navigation';
import { useWriteQueue } from '../../../shared/offline';
import { queryKeys, useClaimMutation } from '../../../shared/query';
import { useAccountQuery } from '../../../shared/session';
import { showToast } from '../../../shared/ui';

/** Spends a credit on the claim, or leads to the credit packs if there is none. */
export function useOpenClaim(claimId: string, onOpened: () => void) {
  const navigation = useAppNavigation();
  const queryClient = useQueryClient();
  const queue = useWriteQueue();
  const creditBalance = useAccountQuery().data?.credit_balance;

  async function flushAndOpen() {
    await queue.flushWrites(claimId);
    return openClaim(claimId).finally(() => {
      queryClient.invalidateQueries({ queryKey: queryKeys.account });
    });
  }

  function handleError(error: unknown) {
    if (getErrorCode(error) === 'no_credits') {
      navigation.navigate('BuyCredits');
    } else {
      showToast('error', getErrorMessage(error));
    }
  }

  const mutation = useClaimMutation(claimId, flushAndOpen, { hasInlineError: true });
  return {
    creditBalance,
    isPending: mutation.isPending,
    openClaim: () =>
      creditBalance === 0
        ? navigation.navigate('BuyCredits')
        : mutation.mutate(undefined, { onSuccess: onOpened, onError: handleError }),
  };
}
