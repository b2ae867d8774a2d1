import FolderOpen from 'lucide-react-native/icons/folder-open';
import ImageIcon from 'lucide-react-native/icons/image';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CompanyLogo } from './CompanyLogo';
import type { User } from '../../../shared/api';
import { PermissionNotice } from '../../../shared/files';
import { Button, ButtonRow, Card, IconButton, Text } from '../../../shared/ui';
import type { LogoEditor } from '../hooks/useLogoEditor';

export function LogoCard({ user, editor }: { user: User; editor: LogoEditor }) {
  const { t } = useTranslation('settings', { keyPrefix: 'logo' });
  const buttonProps = { variant: 'secondary', isDisabled: editor.isSaving } as const;
  return (
    <Card>
      <View className="flex-row items-center gap-3">
        <CompanyLogo user={user} />
        <View className="flex-1">
          <Text variant="bodyStrong">{t('title')}</Text>
          <Text variant="secondary" color="muted-foreground" aria-live="polite">
            {t(editor.isSaving ? 'saving' : 'hint')}
          </Text>
        </View>
        {user.logo_file_id && (
          <IconButton
            icon={Trash}
            label={t('remove')}
            isDisabled={editor.isSaving}
            onPress={editor.removeLogo}
          />
        )}
      </View>
      <ButtonRow>
        <Button label={t('photos')} icon={ImageIcon} onPress={editor.pickPhoto} {...buttonProps} />
        {!editor.deniedPermission && (
          <Button label={t('files')} icon={FolderOpen} onPress={editor.pickFile} {...buttonProps} />
        )}
      </ButtonRow>
      {editor.deniedPermission && (
        <PermissionNotice permission={editor.deniedPermission} onPickFiles={editor.pickFile} />
      )}
    </Card>
  );
}
