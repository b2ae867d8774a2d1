import { clsx } from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';

import { Icon } from './Icon';
import { Text } from './Text';
import { TONES, type Tone } from '../theme/tones';

interface NoticeProps {
  tone: Tone;
  icon?: LucideIcon;
  title: string;
  message?: string;
}

export function Notice({ tone, icon, title, message }: NoticeProps) {
  const { color, fillClass } = TONES[tone];
  return (
    <View
      accessible
      role={tone === 'destructive' ? 'alert' : 'status'}
      aria-live="polite"
      className={clsx('flex-row gap-2 rounded-input p-3', fillClass)}
    >
      {icon && <Icon icon={icon} color={color} size={18} />}
      <View className="flex-1 gap-0.5">
        <Text variant="secondaryStrong" color={color}>
          {title}
        </Text>
        {message ? (
          <Text variant="secondary" color={color}>
            {message}
          </Text>
        ) : null}
      </View>
    </View>
  );
}
