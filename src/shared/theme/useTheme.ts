import { useColorScheme } from 'react-native';

import palette from './palette.json';

export type ColorName = keyof typeof palette.light;

/** The palette's values, for props that take a color instead of a class name. */
export function useTheme() {
  const isDark = useColorScheme() === 'dark';
  return { isDark, colors: isDark ? palette.dark : palette.light };
}
