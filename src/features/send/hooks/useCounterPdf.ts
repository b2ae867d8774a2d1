import { useIsFocused } from '@react-navigation/native';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { runTransfer, type DownloadCounterPdfParams, type Language } from '../../../shared/api';
import { httpClient } from '../../../shared/api/httpClient';
import { joinDetails } from '../../../shared/format';
import { queryKeys } from '../../../shared/query';
import { useServices, type FileSystem, type LocalFile } from '../../../shared/services';
import { formatFileSize } from '../domain/fileSize';

/** Limits how long a change from another phone is missed. This phone's writes invalidate the PDF. */
const STALE_TIME_MS = 5 * 60 * 1000;

/** Downloads the counter as it would be sent now. */
export function useCounterPdf(claimId: string, language: Language) {
  const { t } = useTranslation('send');
  const { fileSystem, sharing } = useServices();
  const pdfQuery = useQuery({
    queryKey: queryKeys.counterPdf(claimId, language),
    queryFn: () => downloadPdf(fileSystem, claimId, { language }),
    // A visited tab stays mounted, and would download the PDF after each edit on another tab.
    enabled: useIsFocused(),
    refetchOnWindowFocus: false,
    staleTime: STALE_TIME_MS,
  });
  const share = useMutation({ mutationFn: (file: LocalFile) => sharing.shareFile(file) });
  const pdf = pdfQuery.data;

  return {
    pdfQuery,
    details:
      pdf &&
      joinDetails(
        t('pdf.pageCount', { count: pdf.pageCount }),
        t(`pdf.language.${language}`),
        formatFileSize(pdf.sizeBytes),
      ),
    // While a download runs, the PDF on screen can lack the latest edits.
    canShare: pdf !== undefined && !pdfQuery.isFetching,
    sharePdf: () => pdf && share.mutate(pdf.file),
  };
}

/** Uses `httpClient`, because the generated function drops the response's headers. */
async function downloadPdf(
  fileSystem: FileSystem,
  claimId: string,
  params: DownloadCounterPdfParams,
) {
  const { data, headers } = await runTransfer(options =>
    httpClient.get<Blob>(`/claims/${claimId}/counter/pdf`, {
      ...options,
      params,
      responseType: 'blob',
    }),
  );
  const [, name] = headers['content-disposition'].match(/filename="(.+)"/);
  return {
    file: await fileSystem.saveDownload(data, name),
    pageCount: Number(headers['page-count']),
    sizeBytes: data.size,
  };
}
