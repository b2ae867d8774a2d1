import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Tone } from '../../../shared/theme/tones';
import { IconTile, Text } from '../../../shared/ui';

interface FileHeadingProps {
  icon: LucideIcon;
  tone: Tone;
  title: string;
  subtitle: string;
  /** Follows the title, or wraps below it. */
  badge?: ReactNode;
  trailing?: ReactNode;
}

export function FileHeading({ icon, tone, title, subtitle, badge, trailing }: FileHeadingProps) {
  return (
    <View className="flex-row items-center gap-3">
      <IconTile icon={icon} tone={tone} />
      <View className="flex-1">
        <View className="flex-row flex-wrap items-center gap-x-2">
          <Text variant="bodyStrong" numberOfLines={2} className="max-w-full">
            {title}
          </Text>
          {badge}
        </View>
        <Text variant="secondary" color="muted-foreground">
          {subtitle}
        </Text>
      </View>
      {trailing}
    </View>
  );
}
