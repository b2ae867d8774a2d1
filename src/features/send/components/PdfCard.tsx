import { clsx } from 'clsx';
import Maximize2 from 'lucide-react-native/icons/maximize-2';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Share from 'lucide-react-native/icons/share';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PdfThumbnail } from './PdfThumbnail';
import { getErrorMessage, type Language } from '../../../shared/api';
import { CARD_CLASS, IconButton, Text } from '../../../shared/ui';
import { useCounterPdf } from '../hooks/useCounterPdf';

interface PdfCardProps {
  claimId: string;
  language: Language;
  onPreview(): void;
}

export function PdfCard({ claimId, language, onPreview }: PdfCardProps) {
  const { t } = useTranslation('send');
  const { pdfQuery, details, canShare, sharePdf } = useCounterPdf(claimId, language);
  const file = pdfQuery.data?.file;
  const hasFailed = pdfQuery.isError && !pdfQuery.isFetching;
  const status = pdfQuery.isFetching ? t('pdf.preparing') : details;
  return (
    <View className={clsx(CARD_CLASS, 'overflow-hidden')}>
      <PdfThumbnail uri={file?.uri} isLoading={pdfQuery.isFetching} onPress={onPreview} />
      <View className="flex-row items-center gap-2 py-3 pl-4 pr-3">
        <View className="flex-1">
          <Text variant="bodyStrong" numberOfLines={2}>
            {file?.name ?? t('pdf.title')}
          </Text>
          <Text variant="secondary" color={hasFailed ? 'warning' : 'muted-foreground'}>
            {hasFailed ? getErrorMessage(pdfQuery.error) : status}
          </Text>
        </View>
        <IconButton icon={Maximize2} label={t('pdf.preview')} onPress={onPreview} />
        {hasFailed ? (
          <IconButton icon={RotateCw} label={t('pdf.reload')} onPress={pdfQuery.refetch} />
        ) : (
          <IconButton
            icon={Share}
            label={t('pdf.share')}
            isDisabled={!canShare}
            onPress={sharePdf}
          />
        )}
      </View>
    </View>
  );
}
