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
 * A sent counter is ready again once its total changes, the insurer refuses it or the next
 * supplement starts. At `granted`, the server refuses a send, which could repeat approved lines.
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
  if (comparison && mayHaveGrantedLines(comparison)) {
    return 'granted';
  }
  const isUnchanged = latestRevision?.state === 'sent' && latestRevision.total === overview.total;
  const wasRefused = claimStatus === 'denied' || claimStatus === 'partially_approved';
  return isUnchanged && !wasRefused ? 'sent' : 'ready';
}

function mayHaveGrantedLines(comparison: Comparison): boolean {
  return (
    !comparison.is_superseded &&
    (Number(comparison.granted_total) > 0 || comparison.needs_line_confirmation)
  );
}
