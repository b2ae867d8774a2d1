import type { ClaimSummary, ClaimStatus } from '../../../shared/api';

const APPROVAL_STATUSES: ClaimStatus[] = ['approved', 'partially_approved', 'closed'];

/** The amount on a claim's card: what the insurer approved, or else what is still to recover. */
export function getClaimAmount(claim: ClaimSummary): { amount: string; isApproved: boolean } {
  if (APPROVAL_STATUSES.includes(claim.status) && Number(claim.approved_total) > 0) {
    return { amount: claim.approved_total, isApproved: true };
  }
  return { amount: claim.ungranted_total ?? claim.recoverable_total, isApproved: false };
}
