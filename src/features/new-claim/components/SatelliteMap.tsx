import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View, type GestureResponderEvent } from 'react-native';

import { MapPin } from './MapPin';
import { useServices } from '../../../shared/services';
import { Button, Card, Notice } from '../../../shared/ui';
import { calculateCoordinates, calculateOffset } from '../domain/mapProjection';
import type { SatelliteMapModel } from '../hooks/useSatelliteMap';

export function SatelliteMap({
  map,
  isPinMovable,
}: {
  map: SatelliteMapModel;
  isPinMovable: boolean;
}) {
  const { t } = useTranslation(['newClaim', 'common']);
  const { SatelliteView } = useServices();
  const [viewSize, setViewSize] = useState(0);
  if (map.hasFailed) {
    return (
      <Card>
        <Notice tone="warning" title={t('imageFailed.title')} message={t('imageFailed.message')} />
        <Button label={t('common:retry')} variant="secondary" onPress={map.reloadImage} />
      </Card>
    );
  }

  const viewCenter = viewSize / 2;
  const pointsPerPixel = map.image ? viewSize / map.image.map_size : 1;
  const pinOffset = map.pin && calculateOffset(map.viewport, map.pin);

  function movePin({ nativeEvent }: GestureResponderEvent) {
    const x = (nativeEvent.locationX - viewCenter) / pointsPerPixel;
    const y = (nativeEvent.locationY - viewCenter) / pointsPerPixel;
    map.setPin(calculateCoordinates(map.viewport, { x, y }));
  }

  return (
    <View
      className="aspect-square overflow-hidden rounded-input bg-muted"
      onLayout={event => setViewSize(event.nativeEvent.layout.width)}
    >
      {map.image && (
        <SatelliteView
          url={map.image.url}
          onLoad={() => map.setImageResult('loaded')}
          onError={() => map.setImageResult('failed')}
        />
      )}
      {map.isLoaded && pinOffset && (
        <MapPin
          x={viewCenter + pinOffset.x * pointsPerPixel}
          y={viewCenter + pinOffset.y * pointsPerPixel}
        />
      )}
      <View
        accessible
        role="img"
        aria-label={t('satelliteView')}
        className="absolute inset-0 justify-center"
        onStartShouldSetResponder={() => isPinMovable && map.isLoaded}
        onResponderRelease={movePin}
      >
        {!map.isLoaded && <ActivityIndicator size="large" />}
      </View>
    </View>
  );
}
