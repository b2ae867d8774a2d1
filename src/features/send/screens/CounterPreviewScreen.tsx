import FileX from 'lucide-react-native/icons/file-x';
import Share from 'lucide-react-native/icons/share';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useRouteParams } from '../../../shared/navigation';
import { useServices } from '../../../shared/services';
import {
  BackHeader,
  Button,
  EmptyState,
  QueryView,
  Screen,
  ScreenFooter,
} from '../../../shared/ui';
import { useCounterPdf } from '../hooks/useCounterPdf';

export function CounterPreviewScreen() {
  const { t } = useTranslation('send');
  const { PdfView } = useServices();
  const { claimId, language } = useRouteParams<'CounterPreview'>();
  const { pdfQuery, details, canShare, sharePdf } = useCounterPdf(claimId, language);
  const [unviewableUri, setUnviewableUri] = useState<string>();
  return (
    <Screen>
      <BackHeader title={pdfQuery.data?.file.name ?? t('pdf.title')} subtitle={details} />
      <QueryView query={pdfQuery}>
        {({ file }) =>
          file.uri === unviewableUri ? (
            <EmptyState
              icon={FileX}
              tone="warning"
              title={t('pdf.unviewable.title')}
              message={t('pdf.unviewable.message')}
            />
          ) : (
            <PdfView uri={file.uri} onError={() => setUnviewableUri(file.uri)} />
          )
        }
      </QueryView>
      {pdfQuery.data && (
        <ScreenFooter>
          <Button label={t('pdf.share')} icon={Share} isDisabled={!canShare} onPress={sharePdf} />
        </ScreenFooter>
      )}
    </Screen>
  );
}
