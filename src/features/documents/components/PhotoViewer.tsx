import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';

import { IconButton, ScreenFooter, Text } from '../../../shared/ui';
import { useZoom } from '../hooks/useZoom';

const ZOOM_STEP = 2;

interface PhotoViewerProps {
  uri: string;
  pageIndex: number;
  pageCount: number;
  onPageChange(pageIndex: number): void;
}

/** Shows one page at a time, because a decoded photo takes about 50 MB. */
export function PhotoViewer({ uri, pageIndex, pageCount, onPageChange }: PhotoViewerProps) {
  const { t } = useTranslation('documents');
  const { gesture, transformStyle, measureViewport, zoomBy } = useZoom();
  const position = t('viewer.position', { number: pageIndex + 1, total: pageCount });
  return (
    <>
      <GestureDetector gesture={gesture}>
        <View className="flex-1 overflow-hidden bg-muted" onLayout={measureViewport}>
          <Animated.View style={[StyleSheet.absoluteFill, transformStyle]}>
            <Image
              source={{ uri }}
              aria-label={position}
              resizeMode="contain"
              resizeMultiplier={2}
              className="absolute inset-0"
            />
          </Animated.View>
        </View>
      </GestureDetector>
      <ScreenFooter>
        <View className="flex-row items-center gap-1.5">
          <IconButton
            icon={ChevronLeft}
            label={t('viewer.previous')}
            isDisabled={pageIndex === 0}
            onPress={() => onPageChange(pageIndex - 1)}
          />
          <Text variant="bodyStrong" aria-label={position} className="min-w-14 text-center">
            {`${pageIndex + 1} / ${pageCount}`}
          </Text>
          <IconButton
            icon={ChevronRight}
            label={t('viewer.next')}
            isDisabled={pageIndex === pageCount - 1}
            onPress={() => onPageChange(pageIndex + 1)}
          />
          <View className="flex-1" />
          <IconButton
            icon={ZoomOut}
            label={t('viewer.zoomOut')}
            onPress={() => zoomBy(1 / ZOOM_STEP)}
          />
          <IconButton icon={ZoomIn} label={t('viewer.zoomIn')} onPress={() => zoomBy(ZOOM_STEP)} />
        </View>
      </ScreenFooter>
    </>
  );
}
