import { View } from 'react-native';
import Svg, { Polygon } from 'react-native-svg';

import { useTheme } from '../../../shared/theme/useTheme';
import { STEPPER_FIELDS } from '../domain/fields';

const RUN = 12;
const SIZE = 42;
/** Keeps the stroke inside the canvas. */
const PADDING = 2;

/** The slope at its true angle. An unanswered pitch is a dashed outline. */
export function PitchDrawing({ rise }: { rise: number | null }) {
  const { colors } = useTheme();
  const drawnRise = rise ?? STEPPER_FIELDS.pitch_rise.initialValue;
  const scale = (SIZE - 2 * PADDING) / Math.max(RUN, drawnRise);
  const right = SIZE - PADDING;
  const left = right - RUN * scale;
  const top = (SIZE - drawnRise * scale) / 2;
  const bottom = SIZE - top;
  const appearance =
    rise === null
      ? { fill: 'none', stroke: colors['input-border'], strokeDasharray: '3 4' }
      : { fill: colors['info-fill'], stroke: colors.link };
  return (
    <View aria-hidden>
      <Svg width={SIZE} height={SIZE}>
        <Polygon
          points={`${left},${bottom} ${right},${bottom} ${right},${top}`}
          strokeWidth={2}
          strokeLinejoin="round"
          {...appearance}
        />
      </Svg>
    </View>
  );
}
