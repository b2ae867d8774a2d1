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
const LINE_CLASS = 'flex-row flex-wrap items-baseline justify-between gap-x-2';

interface ListRowProps {
  icon?: LucideIcon;
  tone?: Tone;
  title: string;
  subtitle?: string;
  /** Shown at the end of the title's line, or below it when both don't fit. */
  value?: string;
  /** Like `value`, in bold and on the subtitle's line. */
  amount?: string;
  trailing?: ReactNode;
  /** Makes the row a button with a chevron. */
  onPress?(): void;
}

export function ListRow({ icon, trailing, onPress, ...textProps }: ListRowProps) {
  const content = (
    <>
      {icon && <IconTile icon={icon} tone={textProps.tone} />}
      <RowText {...textProps} />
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

function RowText({ tone, title, value, subtitle, amount }: ListRowProps) {
  return (
    <View className="flex-1">
      <View className={LINE_CLASS}>
        <Text
          variant="bodyStrong"
          color={tone === 'destructive' ? 'destructive' : 'foreground'}
          className="max-w-full"
        >
          {title}
        </Text>
        {value ? (
          <Text variant="secondary" color="muted-foreground">
            {value}
          </Text>
        ) : null}
      </View>
      <View className={LINE_CLASS}>
        {subtitle ? (
          <Text variant="secondary" color="muted-foreground" className="max-w-full">
            {subtitle}
          </Text>
        ) : null}
        {amount ? (
          <Text variant="bodyStrong" className="grow text-right">
            {amount}
          </Text>
        ) : null}
      </View>
    </View>
  );
}
