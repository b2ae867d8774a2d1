import { zodResolver } from '@hookform/resolvers/zod';
import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { useAnalysisBlocker } from './useAnalysisBlocker';
import { useSendMutations } from './useSendMutations';
import { useSendOverviewQuery } from './useSendOverviewQuery';
import type { Revision } from '../../../shared/api';
import { emailSchema } from '../../../shared/forms';
import { getCurrentLanguage } from '../../../shared/i18n';
import { useAppNavigation } from '../../../shared/navigation';
import { invalidateClaim } from '../../../shared/query';
import { useServices } from '../../../shared/services';
import { useAccountQuery } from '../../../shared/session';
import { showToast } from '../../../shared/ui';
import { useCurrentClaim, useShowClaimTab } from '../../claims';
import { useComparisonQuery } from '../../timeline';
import { getSendStage } from '../domain/sendStage';

const sendSchema = z.object({ recipient: emailSchema });

export type SendScreenModel = ReturnType<typeof useSendScreen>;

export function useSendScreen() {
  const { t } = useTranslation('send');
  const { sharing } = useServices();
  const claim = useCurrentClaim();
  const navigation = useAppNavigation();
  const showTab = useShowClaimTab();
  const queryClient = useQueryClient();
  const overviewQuery = useSendOverviewQuery(claim);
  const overview = overviewQuery.data;
  const comparison = useComparisonQuery(claim).data;
  const blocker = useAnalysisBlocker(claim.id);
  const [isEnglishForced, setIsEnglishForced] = useState(false);
  const [isResending, setIsResending] = useState(false);
  const [openSheet, setOpenSheet] = useState<'editClaim' | 'markSent' | null>(null);
  const language = isEnglishForced ? 'en' : getCurrentLanguage();
  const { send, markSent, retry } = useSendMutations(claim.id, language, overview?.revisions.at(0));
  const form = useForm({
    resolver: zodResolver(sendSchema),
    resetOptions: { keepDirtyValues: true },
    values: { recipient: overview?.recipient ?? '' },
  });
  const stage = overview ? getSendStage(overview, claim.status, comparison, blocker) : 'ready';

  function resetChoices() {
    setIsEnglishForced(false);
    setIsResending(false);
    setOpenSheet(null);
  }

  function showEstimate() {
    const documentId = claim.baseline_document_id;
    if (documentId) {
      navigation.navigate('EstimateReview', { claimId: claim.id, documentId });
    } else {
      showTab('Documents');
    }
  }

  return {
    claim,
    overviewQuery,
    refreshClaim: () => invalidateClaim(queryClient, claim.id),
    stage: stage === 'sent' && isResending ? 'ready' : stage,
    followupDays: useAccountQuery().data?.followup_days,
    form,
    language,
    offersEnglish: getCurrentLanguage() !== 'en',
    setIsEnglishForced,
    openSheet,
    setOpenSheet,
    closeSheet: () => setOpenSheet(null),
    startResending: () => setIsResending(true),
    isSending: send.isPending,
    sendCounter: form.handleSubmit(({ recipient }) =>
      send.mutate(recipient, { onSuccess: resetChoices }),
    ),
    isMarkingSent: markSent.isPending,
    markSent: () => markSent.mutate(undefined, { onSuccess: resetChoices }),
    isRetrying: retry.isPending,
    retryRevision: (revision: Revision) => retry.mutate(revision.id),
    copyClaimEmail() {
      sharing.copyText(claim.inbound_email);
      showToast('success', t('claimEmail.copied'));
    },
    showTab,
    showEstimate,
    showCompanyDetails: () => navigation.navigate('CompanyDetails'),
    showPreview: () => navigation.navigate('CounterPreview', { claimId: claim.id, language }),
    showRevision: ({ number, pdf_file_id }: Revision) =>
      navigation.navigate('FileViewer', {
        title: t('history.revision', { number }),
        fileIds: [pdf_file_id],
      }),
  };
}
