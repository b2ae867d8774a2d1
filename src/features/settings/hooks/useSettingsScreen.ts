import { useQueryClient } from '@tanstack/react-query';
import { changeLanguage } from 'i18next';
import { useState } from 'react';

import { useSessionActions } from './useSessionActions';
import type { User, UserUpdate } from '../../../shared/api';
import { useAppNavigation } from '../../../shared/navigation';
import { useAllQueuedWrites } from '../../../shared/offline';
import { useAccountQuery, useUpdateAccountMutation } from '../../../shared/session';
import { useSavedPriceCount } from '../../prices';

type SheetName = 'language' | 'reminders' | 'licenses' | 'signOut' | 'deleteAccount';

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
    showDeletionSheet() {
      // The sheet states the balance, which another phone can have changed.
      accountQuery.refetch();
      setOpenSheet('deleteAccount');
    },
    showCompanyDetails: () => navigation.navigate('CompanyDetails'),
    showPrices: () => navigation.navigate('Prices'),
  };
}
