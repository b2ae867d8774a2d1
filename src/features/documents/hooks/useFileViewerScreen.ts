import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { useFileQuery } from '../../../shared/files';
import { useRouteParams } from '../../../shared/navigation';
import { useServices, type LocalFile } from '../../../shared/services';

export function useFileViewerScreen() {
  const { title, fileIds } = useRouteParams<'FileViewer'>();
  const { sharing, PdfView } = useServices();
  const [fileIndex, setFileIndex] = useState(0);
  const [pdfPageCount, setPdfPageCount] = useState<number>();
  const [hasPdfError, setHasPdfError] = useState(false);
  const share = useMutation({ mutationFn: (file: LocalFile) => sharing.shareFile(file) });

  return {
    title,
    fileQuery: useFileQuery(fileIds[fileIndex], title),
    fileCount: fileIds.length,
    fileIndex,
    setFileIndex,
    PdfView,
    pdfPageCount,
    setPdfPageCount,
    hasPdfError,
    reportPdfError: () => setHasPdfError(true),
    shareFile: share.mutate,
  };
}
