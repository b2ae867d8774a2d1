import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { useTheme } from '../../../shared/theme/useTheme';

const WIDTH = 44;
const HEIGHT = 58;

/** `x` and `y` locate the pin's tip. */
export function MapPin({ x, y }: { x: number; y: number }) {
  const { colors } = useTheme();
  return (
    <View className="absolute" style={{ left: x - WIDTH / 2, top: y - HEIGHT }}>
      <Svg width={WIDTH} height={HEIGHT}>
        <Path
          d="M22 56C10 42 2 32 2 22a20 20 0 0 1 40 0c0 10-8 20-20 34z"
          fill={colors.primary}
          stroke={colors['primary-foreground']}
          strokeWidth={3}
        />
        <Circle cx={22} cy={22} r={7} fill={colors['primary-foreground']} />
      </Svg>
    </View>
  );
}
