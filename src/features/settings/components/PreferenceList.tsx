import Bell from 'lucide-react-native/icons/bell';
import Languages from 'lucide-react-native/icons/languages';
import Tag from 'lucide-react-native/icons/tag';
import { useTranslation } from 'react-i18next';

import type { User } from '../../../shared/api';
import { LANGUAGE_NAMES } from '../../../shared/i18n';
import { CardList, ListRow } from '../../../shared/ui';
import type { SettingsModel } from '../hooks/useSettingsScreen';

export function PreferenceList({ user, model }: { user: User; model: SettingsModel }) {
  const { t } = useTranslation('settings');
  return (
    <CardList>
      <ListRow
        icon={Languages}
        tone="neutral"
        title={t('language')}
        value={LANGUAGE_NAMES[user.language]}
        onPress={() => model.setOpenSheet('language')}
      />
      <ListRow
        icon={Bell}
        tone="neutral"
        title={t('reminders.title')}
        value={t('reminders.dayCount', { count: user.followup_days })}
        onPress={() => model.setOpenSheet('reminders')}
      />
      <ListRow
        icon={Tag}
        tone="neutral"
        title={t('prices.title')}
        value={
          model.savedPriceCount
            ? t('prices.savedCount', { count: model.savedPriceCount })
            : undefined
        }
        onPress={model.showPrices}
      />
    </CardList>
  );
}
