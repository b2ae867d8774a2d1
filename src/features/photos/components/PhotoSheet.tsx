import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';

import { PhotoPicker } from './PhotoPicker';
import { ShotImage } from './ShotImage';
import { useDisclosure } from '../../../shared/hooks/useDisclosure';
import { getCurrentLanguage } from '../../../shared/i18n';
import type { LocalFile } from '../../../shared/services';
import { Button, ConfirmSheet, Sheet, Text } from '../../../shared/ui';
import type { ShotEntry } from '../domain/shotList';

interface PhotoSheetProps {
  entry: ShotEntry;
  isRemoving: boolean;
  onPick(file: LocalFile): void;
  onRemove(): void;
  onClose(): void;
}

export function PhotoSheet({ entry, isRemoving, onPick, onRemove, onClose }: PhotoSheetProps) {
  const { t } = useTranslation(['photos', 'common']);
  const language = getCurrentLanguage();
  const confirmation = useDisclosure();
  return (
    <Sheet title={entry.label[language]} onClose={onClose}>
      <ShotImage entry={entry} resizeMode="contain" className="aspect-[4/3] w-full rounded-card" />
      <Text color="muted-foreground">{entry.instruction[language]}</Text>
      <PhotoPicker shotLabel={entry.label[language]} isRetake onPick={onPick} />
      <Button label={t('remove.action')} icon={Trash} variant="link" onPress={confirmation.open} />
      {confirmation.isOpen && (
        <ConfirmSheet
          title={t('remove.title')}
          message={t('remove.message')}
          confirmLabel={t('common:confirmRemove')}
          isDestructive
          isPending={isRemoving}
          onConfirm={onRemove}
          onClose={confirmation.close}
        />
      )}
    </Sheet>
  );
}
