import Camera from 'lucide-react-native/icons/camera';
import FileText from 'lucide-react-native/icons/file-text';
import Images from 'lucide-react-native/icons/images';
import { useTranslation } from 'react-i18next';

import { PageList } from './PageList';
import { PermissionNotice } from '../../../shared/files';
import type { LocalFile } from '../../../shared/services';
import { Button, CardList, ListRow, Notice, Sheet } from '../../../shared/ui';
import { useAddDocumentSheet } from '../hooks/useAddDocumentSheet';

/** The server's limit. */
const MAX_PAGE_COUNT = 40;

interface AddDocumentSheetProps {
  isPhotosOnly: boolean;
  onUpload(files: LocalFile[]): void;
  onClose(): void;
}

export function AddDocumentSheet({ isPhotosOnly, onUpload, onClose }: AddDocumentSheetProps) {
  const { t } = useTranslation('documents', { keyPrefix: 'upload' });
  const model = useAddDocumentSheet(onUpload, onClose);
  const pageCount = model.pages.length;
  const footer =
    pageCount > MAX_PAGE_COUNT ? (
      <Notice tone="warning" title={t('tooManyPages', { count: MAX_PAGE_COUNT })} />
    ) : (
      <>
        <Button label={t('nextPage')} icon={Camera} variant="secondary" onPress={model.takePhoto} />
        <Button label={t('submit', { count: pageCount })} onPress={model.uploadPages} />
      </>
    );
  return (
    <Sheet
      title={t('title')}
      footer={pageCount > 0 && footer}
      hasUnsavedInput={pageCount > 0}
      discardTitle={t('discardTitle')}
      onClose={onClose}
    >
      {model.deniedPermission && (
        <PermissionNotice permission={model.deniedPermission} onPickFiles={model.pickFiles} />
      )}
      {pageCount > 0 ? (
        <>
          <PageList pages={model.pages} onMoveUp={model.movePageUp} onRemove={model.removePage} />
          <Button
            label={t('addFromCameraRoll')}
            icon={Images}
            variant="link"
            onPress={model.pickPhotos}
          />
        </>
      ) : (
        <CardList>
          {!isPhotosOnly && !model.deniedPermission && (
            <ListRow
              icon={FileText}
              title={t('file')}
              subtitle={t('fileHint')}
              onPress={model.pickFiles}
            />
          )}
          <ListRow
            icon={Camera}
            title={t('camera')}
            subtitle={t('cameraHint')}
            onPress={model.takePhoto}
          />
          <ListRow
            icon={Images}
            title={t('cameraRoll')}
            subtitle={t('cameraRollHint')}
            onPress={model.pickPhotos}
          />
        </CardList>
      )}
    </Sheet>
  );
}
