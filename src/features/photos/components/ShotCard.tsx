import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PhotoPicker } from './PhotoPicker';
import { formatMoney } from '../../../shared/format';
import { getCurrentLanguage } from '../../../shared/i18n';
import type { LocalFile } from '../../../shared/services';
import { Badge, Button, Card, Notice, Text, TextColumn } from '../../../shared/ui';
import type { ShotEntry } from '../domain/shotList';

interface ShotCardProps {
  entry: ShotEntry;
  onPick(file: LocalFile): void;
  onDismissRefusal(): void;
}

export function ShotCard({ entry, onPick, onDismissRefusal }: ShotCardProps) {
  const { t } = useTranslation('photos');
  const language = getCurrentLanguage();
  const amount = formatMoney(entry.supported_total);
  return (
    <Card>
      <View className="gap-1">
        <View className="flex-row flex-wrap items-start gap-x-2 gap-y-1">
          <TextColumn>
            <Text role="heading" variant="title">
              {entry.label[language]}
            </Text>
          </TextColumn>
          <View accessible aria-label={t('supportedTotal', { amount })}>
            <Badge label={amount} />
          </View>
        </View>
        <Text variant="secondary" color="muted-foreground">
          {entry.instruction[language]}
        </Text>
      </View>
      {entry.refusalMessage !== undefined && (
        <Notice
          tone="destructive"
          icon={CircleAlert}
          title={t('refused')}
          message={entry.refusalMessage}
        />
      )}
      <PhotoPicker shotLabel={entry.label[language]} onPick={onPick} />
      {entry.refusalMessage !== undefined && (
        <Button
          label={t(entry.done ? 'keepEarlier' : 'dismiss')}
          variant="link"
          onPress={onDismissRefusal}
        />
      )}
    </Card>
  );
}
