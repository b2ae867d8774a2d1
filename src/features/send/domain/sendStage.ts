import type { ClaimStatus, SendOverview } from '../../../shared/api';

export type SendStage = 'ready' | 'sending' | 'sent' | 'closed' | 'empty';

/** A sent counter is ready again once its total changes or the insurer refuses some of it. */
export function getSendStage(overview: SendOverview, claimStatus: ClaimStatus): SendStage {
  const latestRevision = overview.revisions.at(0);
  if (latestRevision?.state === 'sending') {
    return 'sending';
  }
  if (claimStatus === 'closed') {
    return 'closed';
  }
  if (overview.line_count === 0) {
    return 'empty';
  }
  const isUnchanged = latestRevision?.state === 'sent' && latestRevision.total === overview.total;
  const wasRefused = claimStatus === 'denied' || claimStatus === 'partially_approved';
  return isUnchanged && !wasRefused ? 'sent' : 'ready';
}
