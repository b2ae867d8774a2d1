import Camera from 'lucide-react-native/icons/camera';
import ImageIcon from 'lucide-react-native/icons/image';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PermissionNotice, useFilePicker } from '../../../shared/files';
import type { FilePicker, LocalFile } from '../../../shared/services';
import { Button } from '../../../shared/ui';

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
      <View className="flex-row flex-wrap gap-2">
        <Button
          label={cameraLabel}
          accessibilityLabel={`${cameraLabel}: ${shotLabel}`}
          icon={Camera}
          className="grow"
          onPress={() => pickPhoto(picker => picker.takePhoto())}
        />
        <Button
          label={t('attach')}
          accessibilityLabel={`${t('attach')}: ${shotLabel}`}
          icon={ImageIcon}
          variant="secondary"
          className="grow"
          onPress={() => pickPhoto(picker => picker.pickPhotos({ allowsMultiple: false }))}
        />
      </View>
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
