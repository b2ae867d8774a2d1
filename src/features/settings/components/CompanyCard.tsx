import { clsx } from 'clsx';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { CompanyLogo } from './CompanyLogo';
import type { User } from '../../../shared/api';
import { CARD_CLASS, Icon, Text } from '../../../shared/ui';

export function CompanyCard({ user, onPress }: { user: User; onPress(): void }) {
  const { t } = useTranslation('settings');
  return (
    <Pressable
      role="button"
      onPress={onPress}
      className={clsx(CARD_CLASS, 'flex-row items-center gap-3 p-4 active:opacity-70')}
    >
      <CompanyLogo user={user} />
      <View className="flex-1">
        <Text variant="title" numberOfLines={2}>
          {user.company_name ?? t('company.add')}
        </Text>
        <Text variant="secondary" color="muted-foreground">
          {t('company.summary')}
        </Text>
      </View>
      <Icon icon={ChevronRight} color="muted-foreground" size={18} />
    </Pressable>
  );
}
