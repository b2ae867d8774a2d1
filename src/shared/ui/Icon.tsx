import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';

import { useTheme, type ColorName } from '../theme/useTheme';

interface IconProps {
  icon: LucideIcon;
  color?: ColorName;
  size?: number;
}

/** Decorative: the text or the control beside an icon carries its meaning. */
export function Icon({ icon: Glyph, color = 'foreground', size = 20 }: IconProps) {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Glyph color={colors[color]} size={size} />
    </View>
  );
}
