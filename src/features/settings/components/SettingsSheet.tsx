import { useTranslation } from 'react-i18next';

import { DeleteAccountSheet } from './DeleteAccountSheet';
import { LicensesSheet } from './LicensesSheet';
import { ReminderIntervalSheet } from './ReminderIntervalSheet';
import { Language } from '../../../shared/api';
import { getCurrentLanguage, LANGUAGE_NAMES } from '../../../shared/i18n';
import { ConfirmSheet, PickerSheet } from '../../../shared/ui';
import type { SettingsModel } from '../hooks/useSettingsScreen';

const LANGUAGE_OPTIONS = Object.values(Language).map(value => ({
  value,
  label: LANGUAGE_NAMES[value],
}));

/** The sheet that `model.openSheet` names. */
export function SettingsSheet({ model }: { model: SettingsModel }) {
  const { t } = useTranslation('settings');
  const user = model.accountQuery.data;
  return (
    <>
      {model.openSheet === 'language' && (
        <PickerSheet
          title={t('language')}
          options={LANGUAGE_OPTIONS}
          initialValue={getCurrentLanguage()}
          isPending={model.isSaving}
          onSave={language => model.savePreferences({ language })}
          onClose={model.closeSheet}
        />
      )}
      {model.openSheet === 'reminders' && user && (
        <ReminderIntervalSheet
          initialDayCount={user.followup_days}
          isPending={model.isSaving}
          onSave={dayCount => model.savePreferences({ followup_days: dayCount })}
          onClose={model.closeSheet}
        />
      )}
      {model.openSheet === 'licenses' && <LicensesSheet onClose={model.closeSheet} />}
      {model.openSheet === 'signOut' && <SignOutSheet model={model} />}
      {model.openSheet === 'deleteAccount' && user && (
        <DeleteAccountSheet
          user={user}
          isPending={model.isDeleting}
          onConfirm={model.deleteAccount}
          onClose={model.closeSheet}
        />
      )}
    </>
  );
}

function SignOutSheet({ model }: { model: SettingsModel }) {
  const { t } = useTranslation('settings');
  const hasQueuedWrites = model.queuedWriteCount > 0;
  return (
    <ConfirmSheet
      title={t('signOut.title')}
      message={
        hasQueuedWrites
          ? t('signOut.queuedWarning', { count: model.queuedWriteCount })
          : t('signOut.message')
      }
      confirmLabel={t(hasQueuedWrites ? 'signOut.discardAndConfirm' : 'signOut.confirm')}
      isDestructive={hasQueuedWrites}
      isPending={model.isSigningOut}
      onConfirm={model.signOut}
      onClose={model.closeSheet}
    />
  );
}
