import type { LucideIcon } from 'lucide-react-native';
import type { PropsWithChildren } from 'react';
import { ScrollView, View } from 'react-native';

import { IconTile } from './IconTile';
import { Text } from './Text';
import type { Tone } from '../theme/tones';

type EmptyStateProps = PropsWithChildren<{
  icon: LucideIcon;
  tone?: Tone;
  title: string;
  message: string;
}>;

/** Fills a screen that has nothing to list. `children` offers the next step. */
export function EmptyState({ icon, tone, title, message, children }: EmptyStateProps) {
  return (
    <ScrollView contentContainerClassName="grow items-center justify-center gap-4 px-8 pb-12 pt-6">
      <IconTile icon={icon} tone={tone} isLarge />
      <View className="max-w-full gap-2">
        <Text role="heading" variant="heading" className="text-center">
          {title}
        </Text>
        <Text color="muted-foreground" className="text-center">
          {message}
        </Text>
      </View>
      {children}
    </ScrollView>
  );
}
