import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from './Card';

export function Skeleton() {
  const { t } = useTranslation();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('loading')}
      className="flex-1 gap-3 px-5 py-4"
    >
      <SkeletonCard />
      <SkeletonCard />
      <SkeletonCard />
    </View>
  );
}

function SkeletonCard() {
  return (
    <Card>
      <View className="flex-row items-center gap-3">
        <View className="size-10 rounded-input bg-muted" />
        <View className="flex-1 gap-3">
          <View className="h-3 w-3/5 rounded-full bg-muted" />
          <View className="h-2.5 w-4/5 rounded-full bg-muted" />
        </View>
      </View>
    </Card>
  );
}
