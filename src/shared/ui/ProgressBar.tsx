import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

const FILL_CLASSES = { primary: 'h-2.5 bg-primary', success: 'h-2.5 bg-success' };

interface ProgressBarProps {
  label: string;
  /** From 0 to 1. */
  fraction: number;
  color?: keyof typeof FILL_CLASSES;
}

export function ProgressBar({ label, fraction, color = 'primary' }: ProgressBarProps) {
  const percent = Math.round(fraction * 100);
  const widthStyle = useAnimatedStyle(() => ({ width: withTiming(`${percent}%` as const) }));
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className="overflow-hidden rounded-full bg-border"
    >
      <Animated.View style={widthStyle}>
        <View className={FILL_CLASSES[color]} />
      </Animated.View>
    </View>
  );
}
