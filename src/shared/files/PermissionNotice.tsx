import FolderOpen from 'lucide-react-native/icons/folder-open';
import { useTranslation } from 'react-i18next';

import { useServices, type PermissionDeniedError } from '../services';
import { Button, Notice } from '../ui';

interface PermissionNoticeProps {
  permission: PermissionDeniedError['permission'];
  /** Opens the file browser, which needs no permission. */
  onPickFiles(): void;
}

export function PermissionNotice({ permission, onPickFiles }: PermissionNoticeProps) {
  const { t } = useTranslation();
  const { openPermissionSettings } = useServices();
  return (
    <>
      <Notice tone="warning" title={t(`permission.${permission}`)} message={t('permission.hint')} />
      <Button
        label={t('permission.pickFiles')}
        icon={FolderOpen}
        variant="secondary"
        onPress={onPickFiles}
      />
      <Button
        label={t('permission.openSettings')}
        variant="link"
        onPress={openPermissionSettings}
      />
    </>
  );
}
