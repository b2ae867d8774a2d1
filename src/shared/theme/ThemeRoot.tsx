import { vars } from 'nativewind';
import { useMemo, type PropsWithChildren } from 'react';
import { View } from 'react-native';

import { useTheme } from './useTheme';

/** Defines the color variables. A `Modal` does not inherit them and needs its own `ThemeRoot`. */
export function ThemeRoot({ children }: PropsWithChildren) {
  const { colors } = useTheme();
  const variables = useMemo(() => vars(colors), [colors]);
  return (
    <View className="flex-1" style={variables}>
      {children}
    </View>
  );
}
