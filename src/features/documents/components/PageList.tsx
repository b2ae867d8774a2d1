import ArrowUp from 'lucide-react-native/icons/arrow-up';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { Image, View } from 'react-native';

import type { LocalFile } from '../../../shared/services';
import { CardList, IconButton, Text } from '../../../shared/ui';

interface PageListProps {
  pages: LocalFile[];
  onMoveUp(index: number): void;
  onRemove(index: number): void;
}

export function PageList({ pages, onMoveUp, onRemove }: PageListProps) {
  const { t } = useTranslation('documents');
  return (
    <CardList>
      {pages.map(({ uri }, index) => {
        const number = index + 1;
        return (
          <View key={uri} className="flex-row items-center gap-2 py-2.5">
            <View className="h-16 w-12 overflow-hidden rounded-md border border-border bg-muted">
              <Image source={{ uri }} resizeMethod="resize" className="absolute inset-0" />
            </View>
            <Text variant="bodyStrong" className="flex-1 pl-1">
              {t('page', { number })}
            </Text>
            {index > 0 && (
              <IconButton
                icon={ArrowUp}
                label={t('upload.movePageUp', { number })}
                onPress={() => onMoveUp(index)}
              />
            )}
            <IconButton
              icon={X}
              label={t('upload.removePage', { number })}
              onPress={() => onRemove(index)}
            />
          </View>
        );
      })}
    </CardList>
  );
}
