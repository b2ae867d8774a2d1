import { useTranslation } from 'react-i18next';

import { ConfirmSheet, QueryView } from '../../../shared/ui';
import { EditClaimSheet } from '../../claims';
import { SendForm } from '../components/SendForm';
import { SendStatus } from '../components/SendStatus';
import { useSendScreen } from '../hooks/useSendScreen';

export function SendScreen() {
  const { t } = useTranslation('send');
  const model = useSendScreen();
  const { stage } = model;
  return (
    <>
      <QueryView query={model.overviewQuery}>
        {overview =>
          stage === 'ready' ? (
            <SendForm model={model} overview={overview} />
          ) : (
            <SendStatus model={model} stage={stage} revisions={overview.revisions} />
          )
        }
      </QueryView>
      {model.openSheet === 'editClaim' && (
        <EditClaimSheet claim={model.claim} onClose={model.closeSheet} />
      )}
      {model.openSheet === 'markSent' && (
        <ConfirmSheet
          title={t('markSent.title')}
          message={t('markSent.message')}
          confirmLabel={t('markSent.action')}
          isPending={model.isMarkingSent}
          onConfirm={model.markSent}
          onClose={model.closeSheet}
        />
      )}
    </>
  );
}
