import Coins from 'lucide-react-native/icons/coins';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';

import { Icon, Text } from '../../../shared/ui';

export function CreditBadge({ creditCount, onPress }: { creditCount: number; onPress(): void }) {
  const { t } = useTranslation();
  return (
    <Pressable
      role="button"
      hitSlop={2}
      onPress={onPress}
      className="min-h-11 flex-row items-center gap-1.5 rounded-full bg-info-fill px-3.5 active:opacity-70"
    >
      <Icon icon={Coins} color="info" size={16} />
      <Text variant="secondaryStrong" color="info">
        {t('creditCount', { count: creditCount })}
      </Text>
    </Pressable>
  );
}
