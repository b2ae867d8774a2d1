import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '../ui';

/** Asks before the user leaves a screen that has unsaved input. */
export function DiscardGuard({ hasUnsavedInput }: { hasUnsavedInput: boolean }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(hasUnsavedInput, ({ data }) => setBlockedAction(data.action));

  return (
    blockedAction && (
      <ConfirmSheet
        title={t('discard.title')}
        message={t('discard.message')}
        confirmLabel={t('discard.confirm')}
        cancelLabel={t('discard.cancel')}
        isDestructive
        onConfirm={() => {
          setBlockedAction(null);
          navigation.dispatch(blockedAction);
        }}
        onClose={() => setBlockedAction(null)}
      />
    )
  );
}
