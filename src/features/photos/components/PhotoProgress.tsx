import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ProgressBar, Text } from '../../../shared/ui';

interface PhotoProgressProps {
  takenCount: number;
  /** At least 1. */
  requiredCount: number;
}

export function PhotoProgress({ takenCount, requiredCount }: PhotoProgressProps) {
  const { t } = useTranslation('photos');
  const label = t('progress', { takenCount, count: requiredCount });
  return (
    <View className="gap-2">
      <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
        <Text role="heading" variant="title">
          {label}
        </Text>
        <Text variant="secondary" color="muted-foreground" className="max-w-full">
          {t('progressHint')}
        </Text>
      </View>
      <ProgressBar label={label} fraction={takenCount / requiredCount} color="success" />
    </View>
  );
}
