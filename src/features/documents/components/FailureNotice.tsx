import Camera from 'lucide-react-native/icons/camera';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';

import { Button, ButtonRow, Notice } from '../../../shared/ui';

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
      <ButtonRow>
        <Button
          label={t('upload.camera')}
          icon={Camera}
          variant="secondary"
          onPress={onTakePhotos}
        />
        <Button label={t('actions.remove')} icon={Trash} variant="secondary" onPress={onRemove} />
      </ButtonRow>
    </>
  );
}
