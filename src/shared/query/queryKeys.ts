import type { QueryClient, QueryKey } from '@tanstack/react-query';

/** Marks a query that is not stored for offline use. */
const TRANSIENT = 'transient';

/** A claim's keys start with `claim(claimId)`, so that one invalidation covers them all. */
export const queryKeys = {
  account: ['account'],
  creditHistory: ['account', 'creditHistory'],
  creditPacks: ['creditPacks', TRANSIENT],
  notificationPermission: ['notificationPermission', TRANSIENT],
  pushDevice: ['pushDevice', TRANSIENT],
  prices: ['prices'],
  claims: ['claims'],
  claim: (claimId: string) => ['claim', claimId],
  documents: (claimId: string) => ['claim', claimId, 'documents'],
  estimate: (claimId: string, documentId: string) => ['claim', claimId, 'estimate', documentId],
  roofProfile: (claimId: string) => ['claim', claimId, 'roofProfile'],
  roofPrefill: (claimId: string, selection: object) => ['claim', claimId, 'roofPrefill', selection],
  findings: (claimId: string) => ['claim', claimId, 'findings'],
  counter: (claimId: string) => ['claim', claimId, 'counter'],
  photos: (claimId: string) => ['claim', claimId, 'photos'],
  sending: (claimId: string) => ['claim', claimId, 'sending'],
  timeline: (claimId: string) => ['claim', claimId, 'timeline'],
  comparison: (claimId: string) => ['claim', claimId, 'comparison'],
  collection: (claimId: string) => ['claim', claimId, 'collection'],
  followup: (claimId: string) => ['claim', claimId, 'followup', TRANSIENT],
  counterPdfs: ['counterPdf'],
  counterPdf: (claimId: string, language: string) => ['counterPdf', claimId, language, TRANSIENT],
  documentUploads: (claimId: string) => ['documentUploads', claimId, TRANSIENT],
  file: (fileId: string) => ['file', fileId, TRANSIENT],
  addressSuggestions: (text: string) => ['addressSuggestions', text, TRANSIENT],
  satelliteImage: (viewport: object) => ['satelliteImage', viewport, TRANSIENT],
} as const;

export function isPersistedKey(queryKey: QueryKey): boolean {
  return queryKey.at(-1) !== TRANSIENT;
}

/** Refetches everything about a claim, and the list that shows it. */
export async function invalidateClaim(queryClient: QueryClient, claimId: string): Promise<void> {
  // Not awaited: a PDF with photos takes seconds to download.
  invalidateCounterPdfs(queryClient);
  await Promise.all([
    queryClient.invalidateQueries({ queryKey: queryKeys.claim(claimId) }),
    queryClient.invalidateQueries({ queryKey: queryKeys.claims }),
  ]);
}

export async function invalidateCounterPdfs(queryClient: QueryClient): Promise<void> {
  // A download in progress lacks the change, and its result would count as fresh.
  await queryClient.cancelQueries({ queryKey: queryKeys.counterPdfs });
  await queryClient.invalidateQueries({ queryKey: queryKeys.counterPdfs });
}
