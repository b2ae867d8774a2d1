import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import { useTranslation } from 'react-i18next';

import { formatDate } from '../../../shared/format';
import { useServices } from '../../../shared/services';
import { CardList, ListRow } from '../../../shared/ui';
import {
  useHasNotificationPermission,
  useRequestNotificationPermission,
} from '../hooks/notificationPermission';

/** Says when the follow-up reminder is due, and offers to turn notifications on if they are off. */
export function NextReminderCard({ dueAt }: { dueAt: string }) {
  const { t } = useTranslation('reminders');
  const { openPermissionSettings } = useServices();
  const hasPermission = useHasNotificationPermission();
  const requestPermission = useRequestNotificationPermission();

  async function enableNotifications() {
    if (!(await requestPermission())) {
      await openPermissionSettings();
    }
  }

  return (
    <CardList>
      <ListRow
        icon={Bell}
        tone="neutral"
        title={t('next.title', { date: formatDate(dueAt) })}
        subtitle={t('next.message')}
      />
      {hasPermission === false && (
        <ListRow
          icon={BellOff}
          tone="warning"
          title={t('permission.action')}
          subtitle={t('permission.message')}
          onPress={enableNotifications}
        />
      )}
    </CardList>
  );
}
