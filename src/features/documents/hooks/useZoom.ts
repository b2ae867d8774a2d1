import type { LayoutChangeEvent } from 'react-native';
import {
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
} from 'react-native-gesture-handler';
import { clamp, useAnimatedStyle, useSharedValue } from 'react-native-reanimated';

const MAX_SCALE = 6;

/** Pinch and pan for content that fills its viewport, and always covers it. */
export function useZoom() {
  const viewport = useSharedValue({ width: 0, height: 0 });
  const transform = useSharedValue({ scale: 1, x: 0, y: 0 });

  function changeTransform(scaleFactor: number, changeX: number, changeY: number) {
    'worklet';
    const previous = transform.get();
    const scale = clamp(previous.scale * scaleFactor, 1, MAX_SCALE);
    const maxX = (viewport.get().width * (scale - 1)) / 2;
    const maxY = (viewport.get().height * (scale - 1)) / 2;
    transform.set({
      scale,
      x: clamp((previous.x * scale) / previous.scale + changeX, -maxX, maxX),
      y: clamp((previous.y * scale) / previous.scale + changeY, -maxY, maxY),
    });
  }

  const pinch = usePinchGesture({ onUpdate: event => changeTransform(event.scaleChange, 0, 0) });
  const pan = usePanGesture({
    onUpdate: event => changeTransform(1, event.changeX, event.changeY),
  });

  return {
    gesture: useSimultaneousGestures(pinch, pan),
    transformStyle: useAnimatedStyle(() => {
      const { scale, x, y } = transform.get();
      return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
    }),
    measureViewport({ nativeEvent: { layout } }: LayoutChangeEvent) {
      viewport.set({ width: layout.width, height: layout.height });
    },
    zoomBy: (scaleFactor: number) => changeTransform(scaleFactor, 0, 0),
  };
}
