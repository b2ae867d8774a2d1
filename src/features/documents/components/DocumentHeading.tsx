import Ellipsis from 'lucide-react-native/icons/ellipsis';
import FileLock from 'lucide-react-native/icons/file-lock';
import FileText from 'lucide-react-native/icons/file-text';
import FileX from 'lucide-react-native/icons/file-x';
import ImageIcon from 'lucide-react-native/icons/image';
import Ruler from 'lucide-react-native/icons/ruler';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { FileHeading } from './FileHeading';
import type { Document } from '../../../shared/api';
import { formatDate, joinDetails } from '../../../shared/format';
import { useTheme } from '../../../shared/theme/useTheme';
import { Badge, Icon, ProgressBar } from '../../../shared/ui';
import { getDocumentTitle } from '../domain/documentTitle';
import { isImageType } from '../domain/isImageType';

export function DocumentHeading({ document, isInUse }: { document: Document; isInUse: boolean }) {
  const { t } = useTranslation('documents');
  if (document.parse_status === 'pending') {
    return <PendingHeading document={document} />;
  }
  return (
    <FileHeading
      icon={getIcon(document)}
      tone={document.parse_status === 'failed' ? 'destructive' : 'info'}
      title={getDocumentTitle(document)}
      subtitle={joinDetails(
        t(`source.${document.source}`),
        document.page_count > 0 && t('pageCount', { count: document.page_count }),
        formatDate(document.received_at),
      )}
      badge={isInUse && <Badge label={t('inUse')} tone="info" />}
      trailing={<Icon icon={Ellipsis} color="muted-foreground" />}
    />
  );
}

function PendingHeading({ document }: { document: Document }) {
  const { t } = useTranslation('documents');
  const { colors } = useTheme();
  const progress = document.ocr_progress;
  const status = progress
    ? t('readingPage', {
        number: Math.min(progress.finished_page_count + 1, progress.page_count),
        total: progress.page_count,
      })
    : t('reading');
  return (
    <>
      <FileHeading
        icon={getIcon(document)}
        tone="neutral"
        title={getDocumentTitle(document)}
        subtitle={joinDetails(t(`source.${document.source}`), status)}
        trailing={<ActivityIndicator aria-hidden color={colors.link} />}
      />
      {progress && (
        <ProgressBar label={status} fraction={progress.finished_page_count / progress.page_count} />
      )}
    </>
  );
}

function getIcon(document: Document) {
  if (document.parse_status === 'failed') {
    return document.failure_reason === 'password' ? FileLock : FileX;
  }
  if (document.report) {
    return Ruler;
  }
  return isImageType(document.mime) ? ImageIcon : FileText;
}
