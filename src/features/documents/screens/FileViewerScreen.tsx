import FileX from 'lucide-react-native/icons/file-x';
import Share from 'lucide-react-native/icons/share';
import { useTranslation } from 'react-i18next';

import type { LocalFile } from '../../../shared/services';
import { BackHeader, Button, EmptyState, IconButton, QueryView, Screen } from '../../../shared/ui';
import { PhotoViewer } from '../components/PhotoViewer';
import { isImageType } from '../domain/isImageType';
import { useFileViewerScreen } from '../hooks/useFileViewerScreen';

export function FileViewerScreen() {
  const { t } = useTranslation('documents');
  const model = useFileViewerScreen();
  const loadedFile = model.fileQuery.data;

  function renderFile(file: LocalFile) {
    if (isImageType(file.type)) {
      return (
        <PhotoViewer
          uri={file.uri}
          pageIndex={model.fileIndex}
          pageCount={model.fileCount}
          onPageChange={model.setFileIndex}
        />
      );
    }
    return model.hasPdfError ? (
      <EmptyState
        icon={FileX}
        tone="warning"
        title={t('viewer.failedTitle')}
        message={t('viewer.failedMessage')}
      >
        <Button label={t('viewer.share')} icon={Share} onPress={() => model.shareFile(file)} />
      </EmptyState>
    ) : (
      <model.PdfView
        uri={file.uri}
        onPageCount={model.setPdfPageCount}
        onError={model.reportPdfError}
      />
    );
  }

  return (
    <Screen>
      <BackHeader
        title={model.title}
        subtitle={model.pdfPageCount ? t('pageCount', { count: model.pdfPageCount }) : undefined}
        trailing={
          loadedFile && (
            <IconButton
              icon={Share}
              label={t('viewer.share')}
              variant="plain"
              onPress={() => model.shareFile(loadedFile)}
            />
          )
        }
      />
      <QueryView query={model.fileQuery}>{renderFile}</QueryView>
    </Screen>
  );
}
