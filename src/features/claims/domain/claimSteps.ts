import type { ClaimDetail } from '../../../shared/api';
import type { ClaimTabName } from '../../../shared/navigation';

export function isStepComplete(claim: ClaimDetail, tab: ClaimTabName): boolean {
  switch (tab) {
    case 'Documents':
      return claim.baseline_document_id !== null;
    case 'RoofQuestions':
      return claim.has_roof_profile;
    case 'Findings':
      return claim.opened_at !== null;
    case 'Counter':
    case 'Photos':
    case 'Send':
      // Unlike `sent_at`, this is null again while the next supplement is being prepared.
      return claim.ungranted_total !== null;
    case 'Timeline':
      return false;
  }
}

/** The tab that needs attention. */
export function getNextTab(claim: ClaimDetail): Exclude<ClaimTabName, 'Photos' | 'Send'> {
  if (claim.has_unread_reply) {
    return 'Timeline';
  }
  if (claim.opened_at !== null) {
    return claim.status === 'opened' ? 'Counter' : 'Timeline';
  }
  const steps = ['Documents', 'RoofQuestions'] as const;
  return steps.find(tab => !isStepComplete(claim, tab)) ?? 'Findings';
}
