import Languages from 'lucide-react-native/icons/languages';
import Send from 'lucide-react-native/icons/send';
import Shield from 'lucide-react-native/icons/shield';
import { useTranslation } from 'react-i18next';

import { DeliveryFailure } from './DeliveryFailure';
import { PdfCard } from './PdfCard';
import { RecipientField } from './RecipientField';
import { RevisionList } from './RevisionList';
import { SendSummary } from './SendSummary';
import { SendWarnings } from './SendWarnings';
import type { SendOverview } from '../../../shared/api';
import { formatMoney } from '../../../shared/format';
import { Button, CardList, ListRow, ScreenBody, ScreenFooter, Toggle } from '../../../shared/ui';
import type { SendScreenModel } from '../hooks/useSendScreen';

interface SendFormProps {
  model: SendScreenModel;
  overview: SendOverview;
}

export function SendForm({ model, overview }: SendFormProps) {
  const { t } = useTranslation('send');
  const latestRevision = overview.revisions.at(0);
  const isUndelivered = latestRevision !== undefined && latestRevision.state !== 'sent';
  const pdfCard = (
    <PdfCard claimId={model.claim.id} language={model.language} onPreview={model.showPreview} />
  );
  return (
    <>
      <ScreenBody onRefresh={model.refreshClaim}>
        {isUndelivered ? (
          <DeliveryFailure
            revision={latestRevision}
            isRetrying={model.isRetrying}
            onRetry={model.retryRevision}
          />
        ) : (
          pdfCard
        )}
        <RecipientField
          control={model.form.control}
          estimateRecipient={overview.estimate_recipient}
        />
        {isUndelivered && pdfCard}
        <SendWarnings
          overview={overview}
          language={model.language}
          onShowTab={model.showTab}
          onShowCompanyDetails={model.showCompanyDetails}
        />
        <PdfOptions model={model} />
        <SendSummary overview={overview} followupDays={model.followupDays} />
        {!overview.is_company_missing && (
          <Button
            label={t('markSent.prompt')}
            variant="link"
            isDisabled={model.isSending}
            onPress={() => model.setOpenSheet('markSent')}
          />
        )}
        <RevisionList revisions={overview.revisions} onView={model.showRevision} />
      </ScreenBody>
      <ScreenFooter>
        {overview.is_company_missing ? (
          <Button label={t('company.action')} onPress={model.showCompanyDetails} />
        ) : (
          <Button
            label={t('send', { amount: formatMoney(overview.total) })}
            icon={Send}
            isPending={model.isSending}
            onPress={model.sendCounter}
          />
        )}
      </ScreenFooter>
    </>
  );
}

function PdfOptions({ model }: { model: SendScreenModel }) {
  const { t } = useTranslation('send');
  const { claim_number: number, carrier_name: carrierName } = model.claim;
  return (
    <CardList>
      {model.offersEnglish && (
        <ListRow
          icon={Languages}
          title={t('english.title')}
          subtitle={t('english.message')}
          trailing={
            <Toggle
              label={t('english.title')}
              isOn={model.language === 'en'}
              onChange={model.setIsEnglishForced}
            />
          }
        />
      )}
      <ListRow
        icon={Shield}
        tone={number ? 'info' : 'warning'}
        title={number ? t('claim.number', { number }) : t('claim.addNumber')}
        subtitle={carrierName ?? t('claim.addCarrier')}
        onPress={() => model.setOpenSheet('editClaim')}
      />
    </CardList>
  );
}
