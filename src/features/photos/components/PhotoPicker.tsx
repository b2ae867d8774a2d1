import Camera from 'lucide-react-native/icons/camera';
import ImageIcon from 'lucide-react-native/icons/image';
import { useTranslation } from 'react-i18next';

import { PermissionNotice, useFilePicker } from '../../../shared/files';
import type { FilePicker, LocalFile } from '../../../shared/services';
import { Button, ButtonRow } from '../../../shared/ui';

interface PhotoPickerProps {
  shotLabel: string;
  isRetake?: boolean;
  onPick(file: LocalFile): void;
}

export function PhotoPicker({ shotLabel, isRetake, onPick }: PhotoPickerProps) {
  const { t } = useTranslation('photos');
  const { openPicker, deniedPermission } = useFilePicker();
  const cameraLabel = t(isRetake ? 'retake' : 'takePhoto');

  async function pickPhoto(pick: (picker: FilePicker) => Promise<LocalFile[]>) {
    const [file] = await openPicker(pick);
    if (file) {
      onPick(file);
    }
  }

  return (
    <>
      <ButtonRow>
        <Button
          label={cameraLabel}
          accessibilityLabel={`${cameraLabel}: ${shotLabel}`}
          icon={Camera}
          className="!px-1"
          onPress={() => pickPhoto(picker => picker.takePhoto())}
        />
        <Button
          label={t('attach')}
          accessibilityLabel={`${t('attach')}: ${shotLabel}`}
          icon={ImageIcon}
          variant="secondary"
          className="!px-1"
          onPress={() => pickPhoto(picker => picker.pickPhotos({ allowsMultiple: false }))}
        />
      </ButtonRow>
      {deniedPermission && (
        <PermissionNotice
          permission={deniedPermission}
          onPickFiles={() =>
            pickPhoto(picker => picker.pickFiles({ allowsPdf: false, allowsMultiple: false }))
          }
        />
      )}
    </>
  );
}
