import Check from 'lucide-react-native/icons/check';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { ShotImage } from './ShotImage';
import { joinDetails } from '../../../shared/format';
import { useIsOnline } from '../../../shared/hooks/useIsOnline';
import { getCurrentLanguage } from '../../../shared/i18n';
import { Badge, Text } from '../../../shared/ui';
import type { ShotEntry } from '../domain/shotList';

export function PhotoRow({ entry, onPress }: { entry: ShotEntry; onPress(): void }) {
  const { t } = useTranslation('photos');
  const language = getCurrentLanguage();
  return (
    <Pressable
      role="button"
      accessibilityHint={t('viewHint')}
      onPress={() => onPress()}
      className="flex-row items-center gap-3 py-3 active:opacity-60"
    >
      <View aria-hidden>
        <ShotImage entry={entry} className="size-14 rounded-input" />
      </View>
      <View className="flex-1 items-start gap-1">
        <Text variant="bodyStrong">{entry.label[language]}</Text>
        {entry.queuedFile ? (
          <UploadBadge />
        ) : (
          <View className="w-full flex-row items-center gap-2">
            <Text variant="secondary" color="muted-foreground" numberOfLines={1} className="flex-1">
              {joinDetails(...entry.line_descriptions.map(description => description[language]))}
            </Text>
            <Badge label={t('done')} icon={Check} tone="success" />
          </View>
        )}
      </View>
    </Pressable>
  );
}

function UploadBadge() {
  const { t } = useTranslation(['photos', 'common']);
  return useIsOnline() ? (
    <Badge label={t('uploading')} icon={CloudUpload} tone="info" />
  ) : (
    <Badge label={t('common:needsConnection')} icon={WifiOff} tone="warning" />
  );
}
