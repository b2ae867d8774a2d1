import FileX from 'lucide-react-native/icons/file-x';
import Upload from 'lucide-react-native/icons/upload';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';

import { FailureNotice, type FailureActions } from './FailureNotice';
import { FileHeading } from './FileHeading';
import { getErrorMessage, isConnectionError, isRefusal } from '../../../shared/api';
import { Button, ButtonRow, Card, ProgressBar } from '../../../shared/ui';
import { isImageType } from '../domain/isImageType';
import type { DocumentUpload } from '../hooks/useDocumentUploads';

interface UploadCardProps extends FailureActions {
  upload: DocumentUpload;
  onRetry(): void;
}

export function UploadCard({ upload, onRetry, ...failureActions }: UploadCardProps) {
  const { t } = useTranslation(['documents', 'common']);
  const { files, fraction, error } = upload;
  const title = isImageType(files[0].type)
    ? t('photoCount', { count: files.length })
    : files[0].name;

  if (!error) {
    const progress = t('upload.progress', { percent: Math.round(fraction * 100) });
    return (
      <Card>
        <FileHeading icon={Upload} tone="neutral" title={title} subtitle={progress} />
        <ProgressBar label={title} fraction={fraction} />
      </Card>
    );
  }
  if (isRefusal(error)) {
    return (
      <Card>
        <FileHeading icon={FileX} tone="destructive" title={title} subtitle={t('upload.refused')} />
        <FailureNotice cause={getErrorMessage(error)} {...failureActions} />
      </Card>
    );
  }
  return (
    <Card>
      <FileHeading
        icon={isConnectionError(error) ? WifiOff : FileX}
        tone="warning"
        title={title}
        subtitle={getErrorMessage(error)}
      />
      <ButtonRow>
        <Button label={t('common:retry')} variant="secondary" onPress={onRetry} />
        <Button label={t('actions.remove')} variant="secondary" onPress={failureActions.onRemove} />
      </ButtonRow>
    </Card>
  );
}
