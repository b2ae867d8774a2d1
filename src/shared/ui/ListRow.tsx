import { clsx } from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { Icon } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';
import type { Tone } from '../theme/tones';

const ROW_CLASS = 'min-h-14 flex-row items-center gap-3 py-2.5';

interface ListRowProps {
  icon?: LucideIcon;
  tone?: Tone;
  title: string;
  subtitle?: string;
  trailing?: ReactNode;
  /** Makes the row a button with a chevron. */
  onPress?(): void;
}

export function ListRow({ icon, tone, title, subtitle, trailing, onPress }: ListRowProps) {
  const content = (
    <>
      {icon && <IconTile icon={icon} tone={tone} />}
      <View className="flex-1">
        <Text variant="bodyStrong">{title}</Text>
        {subtitle ? (
          <Text variant="secondary" color="muted-foreground">
            {subtitle}
          </Text>
        ) : null}
      </View>
      {trailing}
    </>
  );
  if (!onPress) {
    return <View className={ROW_CLASS}>{content}</View>;
  }
  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      className={clsx(ROW_CLASS, 'active:opacity-60')}
    >
      {content}
      <Icon icon={ChevronRight} color="muted-foreground" size={18} />
    </Pressable>
  );
}
