import { useMutation, useQueryClient } from '@tanstack/react-query';
import { changeLanguage } from 'i18next';
import { useState } from 'react';

import { deleteAccount, deleteSession, type User, type UserUpdate } from '../../../shared/api';
import { useAppNavigation } from '../../../shared/navigation';
import { useAllQueuedWrites } from '../../../shared/offline';
import { useAccountQuery, useSession, useUpdateAccountMutation } from '../../../shared/session';
import { useSavedPriceCount } from '../../prices';

/** Sign-out continues without the server after this time. */
const REVOCATION_TIMEOUT_MS = 5000;

type SheetName = 'language' | 'reminders' | 'dataCredits' | 'signOut' | 'deleteAccount';

export type SettingsModel = ReturnType<typeof useSettingsScreen>;

export function useSettingsScreen() {
  const navigation = useAppNavigation();
  const queryClient = useQueryClient();
  const accountQuery = useAccountQuery();
  const update = useUpdateAccountMutation();
  const [openSheet, setOpenSheet] = useState<SheetName | null>(null);

  // The server's texts and reminder dates depend on the preferences.
  async function applyPreferences(user: User) {
    setOpenSheet(null);
    await changeLanguage(user.language);
    await queryClient.invalidateQueries();
  }

  return {
    ...useSessionActions(),
    accountQuery,
    savedPriceCount: useSavedPriceCount(),
    queuedWriteCount: useAllQueuedWrites().length,
    openSheet,
    setOpenSheet,
    closeSheet: () => setOpenSheet(null),
    isSaving: update.isPending,
    savePreferences: (changes: UserUpdate) =>
      update.mutate(changes, { onSuccess: applyPreferences }),
    confirmDeletion() {
      // The sheet states the balance, which another phone can have changed.
      accountQuery.refetch();
      setOpenSheet('deleteAccount');
    },
    showCompanyDetails: () => navigation.navigate('CompanyDetails'),
    showPrices: () => navigation.navigate('Prices'),
  };
}

function useSessionActions() {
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
