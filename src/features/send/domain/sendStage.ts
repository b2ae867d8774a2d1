import type { AnalysisBlocker, ClaimStatus, Comparison, SendOverview } from '../../../shared/api';

export type SendStage =
  | 'ready'
  | 'sending'
  | 'sent'
  | 'granted'
  | 'closed'
  | 'empty'
  | 'estimateMissing'
  | 'estimateUnconfirmed';

/**
 * A sent counter is ready again once its total changes, the insurer denies it or the next
 * supplement starts. At `granted`, a send could repeat approved lines.
 */
export function getSendStage(
  overview: SendOverview,
  claimStatus: ClaimStatus,
  comparison?: Comparison | null,
  blocker?: AnalysisBlocker | null,
): SendStage {
  const latestRevision = overview.revisions.at(0);
  if (latestRevision?.state === 'sending') {
    return 'sending';
  }
  if (claimStatus === 'closed') {
    return 'closed';
  }
  if (blocker) {
    return blocker === 'lines_unconfirmed' ? 'estimateUnconfirmed' : 'estimateMissing';
  }
  if (overview.line_count === 0) {
    return 'empty';
  }
  if (comparison?.is_superseded && comparison.revision_number === latestRevision?.number) {
    return 'ready';
  }
  if (comparison && mayHaveGrantedLines(comparison, claimStatus)) {
    return 'granted';
  }
  const isUnchanged = latestRevision?.state === 'sent' && latestRevision.total === overview.total;
  return isUnchanged && claimStatus !== 'denied' ? 'sent' : 'ready';
}

function mayHaveGrantedLines(comparison: Comparison, claimStatus: ClaimStatus): boolean {
  return (
    !comparison.is_superseded &&
    (Number(comparison.granted_total) > 0 ||
      comparison.needs_line_confirmation ||
      claimStatus === 'partially_approved')
  );
}
