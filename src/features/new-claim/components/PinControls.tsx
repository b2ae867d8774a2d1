import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton, Text } from '../../../shared/ui';
import type { SatelliteMapModel } from '../hooks/useSatelliteMap';

/** Sits below the map, because Google's terms forbid covering its attribution. */
export function PinControls({ map, hint }: { map: SatelliteMapModel; hint: string }) {
  const { t } = useTranslation('newClaim');
  return (
    <View className="flex-row items-center gap-2">
      <Text variant="secondary" color="muted-foreground" className="flex-1">
        {hint}
      </Text>
      <IconButton
        icon={ZoomOut}
        label={t('zoomOut')}
        isDisabled={!map.canZoomOut}
        onPress={map.zoomOut}
      />
      <IconButton
        icon={ZoomIn}
        label={t('zoomIn')}
        isDisabled={!map.canZoomIn}
        onPress={map.zoomIn}
      />
    </View>
  );
}
