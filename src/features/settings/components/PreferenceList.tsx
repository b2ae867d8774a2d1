import Bell from 'lucide-react-native/icons/bell';
import Languages from 'lucide-react-native/icons/languages';
import Tag from 'lucide-react-native/icons/tag';
import { useTranslation } from 'react-i18next';

import type { User } from '../../../shared/api';
import { LANGUAGE_NAMES } from '../../../shared/i18n';
import { CardList, ListRow, Text } from '../../../shared/ui';
import type { SettingsModel } from '../hooks/useSettingsScreen';

export function PreferenceList({ user, model }: { user: User; model: SettingsModel }) {
  const { t } = useTranslation('settings');
  return (
    <CardList>
      <ListRow
        icon={Languages}
        tone="neutral"
        title={t('language')}
        trailing={<RowValue value={LANGUAGE_NAMES[user.language]} />}
        onPress={() => model.setOpenSheet('language')}
      />
      <ListRow
        icon={Bell}
        tone="neutral"
        title={t('reminders.title')}
        trailing={<RowValue value={t('reminders.dayCount', { count: user.followup_days })} />}
        onPress={() => model.setOpenSheet('reminders')}
      />
      <ListRow
        icon={Tag}
        tone="neutral"
        title={t('prices.title')}
        trailing={
          model.savedPriceCount ? (
            <RowValue value={t('prices.savedCount', { count: model.savedPriceCount })} />
          ) : null
        }
        onPress={model.showPrices}
      />
    </CardList>
  );
}

function RowValue({ value }: { value: string }) {
  return (
    <Text variant="secondary" color="muted-foreground">
      {value}
    </Text>
  );
}
