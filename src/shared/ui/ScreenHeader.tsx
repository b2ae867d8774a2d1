import { useNavigation } from '@react-navigation/native';
import { clsx } from 'clsx';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from './IconButton';
import { Text } from './Text';

interface HeaderProps {
  title: string;
  trailing?: ReactNode;
}

/** The header of a root tab. */
export function TitleHeader({ title, trailing }: HeaderProps) {
  return (
    <View className="min-h-16 flex-row flex-wrap items-center justify-between gap-x-3 px-5 py-2">
      <Text role="heading" variant="screenTitle" className="py-1.5">
        {title}
      </Text>
      {trailing}
    </View>
  );
}

interface BackHeaderProps extends HeaderProps {
  subtitle?: string;
  /** Precedes the subtitle, which leaves the title the header's full width. */
  badge?: ReactNode;
}

/** The header of a pushed screen. */
export function BackHeader({ title, subtitle, badge, trailing }: BackHeaderProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View className="min-h-16 flex-row items-center px-1 py-1">
      <IconButton
        icon={ChevronLeft}
        label={t('back')}
        variant="plain"
        onPress={navigation.goBack}
      />
      <View className={clsx('flex-1 gap-0.5', !trailing && 'pr-4')}>
        <Text role="heading" variant="title" numberOfLines={trailing ? 1 : 2}>
          {title}
        </Text>
        <View className="flex-row items-center gap-1.5">
          {badge}
          {subtitle ? (
            <Text variant="secondary" color="muted-foreground" numberOfLines={1} className="flex-1">
              {subtitle}
            </Text>
          ) : null}
        </View>
      </View>
      {trailing}
    </View>
  );
}
