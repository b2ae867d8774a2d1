import { clsx } from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';

import { Icon } from './Icon';
import { Text } from './Text';
import { TONES, type Tone } from '../theme/tones';

interface BadgeProps {
  label: string;
  icon?: LucideIcon;
  tone?: Tone;
}

export function Badge({ label, icon, tone = 'neutral' }: BadgeProps) {
  const { color, fillClass } = TONES[tone];
  return (
    <View
      className={clsx(
        'max-w-full flex-row items-center gap-1 rounded-panel px-2.5 py-1',
        fillClass,
      )}
    >
      {icon && <Icon icon={icon} color={color} size={14} />}
      <Text variant="chip" color={color} className="shrink">
        {label}
      </Text>
    </View>
  );
}
