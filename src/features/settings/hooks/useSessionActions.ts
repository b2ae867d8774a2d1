import { useMutation } from '@tanstack/react-query';

import { deleteAccount, deleteSession } from '../../../shared/api';
import { useSession } from '../../../shared/session';

/** Sign-out continues without the server after this time. */
const REVOCATION_TIMEOUT_MS = 5000;

export function useSessionActions() {
  const { endSession } = useSession();
  const signOut = useMutation({
    mutationFn: () => Promise.allSettled([deleteSession({ timeout: REVOCATION_TIMEOUT_MS })]),
    onSuccess: endSession,
  });
  const deletion = useMutation({ mutationFn: () => deleteAccount(), onSuccess: endSession });

  return {
    isSigningOut: signOut.isPending,
    signOut: () => signOut.mutate(),
    isDeleting: deletion.isPending,
    deleteAccount: () => deletion.mutate(),
  };
}
