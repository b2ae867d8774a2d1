import Camera from 'lucide-react-native/icons/camera';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, Notice } from '../../../shared/ui';

export interface FailureActions {
  onTakePhotos(): void;
  onRemove(): void;
}

export function FailureNotice({
  cause,
  onTakePhotos,
  onRemove,
}: FailureActions & { cause: string }) {
  const { t } = useTranslation('documents');
  return (
    <>
      <Notice tone="destructive" title={t('failure.title')} message={cause} />
      <View className="flex-row flex-wrap gap-2">
        <Button
          label={t('upload.camera')}
          icon={Camera}
          variant="secondary"
          className="grow"
          onPress={onTakePhotos}
        />
        <Button
          label={t('actions.remove')}
          icon={Trash}
          variant="secondary"
          className="grow"
          onPress={onRemove}
        />
      </View>
    </>
  );
}
