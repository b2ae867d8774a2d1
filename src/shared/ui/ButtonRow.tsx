import { Children, type PropsWithChildren } from 'react';
import { View } from 'react-native';

/** Buttons side by side. They stack when their labels don't fit on one line. */
export function ButtonRow({ children }: PropsWithChildren) {
  return (
    <View className="flex-row flex-wrap gap-2">
      {Children.map(
        children,
        button => button && <View className="max-w-full grow">{button}</View>,
      )}
    </View>
  );
}
