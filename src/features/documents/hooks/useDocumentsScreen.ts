import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useDocumentsQuery } from './useDocumentsQuery';
import { useDocumentUploads } from './useDocumentUploads';
import { useShowOriginal } from './useShowOriginal';
import { deleteDocument, selectEstimate, type Document } from '../../../shared/api';
import { useAppNavigation } from '../../../shared/navigation';
import { useClaimMutation } from '../../../shared/query';
import { useServices } from '../../../shared/services';
import { showToast } from '../../../shared/ui';
import { getNextTab, useCurrentClaim, useShowClaimTab } from '../../claims';

type OpenSheet =
  | { name: 'add' | 'photos' }
  | { name: 'request' }
  | { name: 'actions'; document: Document }
  | { name: 'remove'; document: Document };

export type DocumentsModel = ReturnType<typeof useDocumentsScreen>;

export function useDocumentsScreen() {
  const { t } = useTranslation('documents');
  const claim = useCurrentClaim();
  const navigation = useAppNavigation();
  const showTab = useShowClaimTab();
  const showOriginal = useShowOriginal();
  const { sharing } = useServices();
  const [openSheet, setOpenSheet] = useState<OpenSheet | null>(null);
  const closeSheet = () => setOpenSheet(null);
  const selection = useClaimMutation(claim.id, (id: string) => selectEstimate(claim.id, id));
  const removal = useClaimMutation(claim.id, (id: string) => deleteDocument(claim.id, id));
  const documentsQuery = useDocumentsQuery(claim.id);
  const isInUse = (document: Document) => document.id === claim.baseline_document_id;
  const baseline = documentsQuery.data?.documents.find(isInUse);

  return {
    claim,
    documentsQuery,
    ...useDocumentUploads(claim.id),
    openSheet,
    setOpenSheet,
    closeSheet,
    isInUse,
    canSelectEstimate: baseline !== undefined && !baseline.is_frozen,
    selectingId: selection.isPending ? selection.variables : undefined,
    selectEstimate: ({ id }: Document) =>
      selection.mutate(id, { onSuccess: () => showToast('success', t('actions.selected')) }),
    isRemoving: removal.isPending,
    removeDocument: ({ id }: Document) => removal.mutate(id, { onSuccess: closeSheet }),
    showOriginal(document: Document) {
      closeSheet();
      showOriginal(document);
    },
    showLines({ id }: Document) {
      closeSheet();
      navigation.navigate('EstimateReview', { claimId: claim.id, documentId: id });
    },
    copyClaimEmail() {
      sharing.copyText(claim.inbound_email);
      showToast('success', t('claimEmail.copied'));
    },
    nextTab: claim.baseline_document_id ? getNextTab(claim) : 'Documents',
    showTab,
  };
}
