import type { PropsWithChildren } from 'react';
import { useWindowDimensions, View } from 'react-native';

/** Fits a long word at the default text size. */
const MIN_WIDTH = 104;

/** Fills a wrapping row. With large text, its siblings wrap below it before its words break. */
export function TextColumn({ children }: PropsWithChildren) {
  const { fontScale } = useWindowDimensions();
  return (
    <View className="shrink grow gap-0.5" style={{ flexBasis: MIN_WIDTH * fontScale }}>
      {children}
    </View>
  );
}
