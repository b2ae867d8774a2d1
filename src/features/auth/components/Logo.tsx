import Svg, { Path, Rect } from 'react-native-svg';

import { useTheme } from '../../../shared/theme/useTheme';

export function Logo() {
  const { colors } = useTheme();
  return (
    <Svg role="img" aria-label="Eavemark" width={64} height={64} viewBox="0 0 64 64">
      <Rect width={64} height={64} rx={15} fill={colors.primary} />
      <Path
        d="M11 32 32 14l21 18M22.5 41l7 7 13-14"
        fill="none"
        stroke={colors['primary-foreground']}
        strokeWidth={5.5}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
