import { clsx } from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';

import { Icon } from './Icon';
import { TONES, type Tone } from '../theme/tones';

interface IconTileProps {
  icon: LucideIcon;
  tone?: Tone;
  isLarge?: boolean;
}

export function IconTile({ icon, tone = 'info', isLarge }: IconTileProps) {
  return (
    <View
      className={clsx(
        'items-center justify-center',
        isLarge ? 'size-[88px] rounded-[28px]' : 'size-10 rounded-input',
        TONES[tone].fillClass,
      )}
    >
      <Icon icon={icon} color={TONES[tone].color} size={isLarge ? 40 : 20} />
    </View>
  );
}
