import {
  markCounterSent,
  retryRevision,
  sendCounter,
  type Language,
  type Revision,
} from '../../../shared/api';
import { useWriteQueue } from '../../../shared/offline';
import { useClaimMutation } from '../../../shared/query';
import { useRequestNotificationPermission } from '../../reminders';

export function useSendMutations(claimId: string, language: Language, latestRevision?: Revision) {
  const queue = useWriteQueue();
  const requestNotificationPermission = useRequestNotificationPermission();
  // The key changes only when the screen shows a new revision. A double tap, a lost response, a
  // restart and a second phone therefore all repeat it.
  const input = { idempotency_key: `after-${latestRevision?.id ?? 'none'}`, language };

  async function createRevision(postRevision: () => Promise<Revision>) {
    await queue.flushWrites(claimId);
    await postRevision();
    // Not awaited: the send's result must not wait for an answer to the system's prompt.
    requestNotificationPermission();
  }

  return {
    send: useClaimMutation(claimId, (recipient: string) =>
      createRevision(() => sendCounter(claimId, { ...input, recipient })),
    ),
    markSent: useClaimMutation(claimId, () =>
      createRevision(() => markCounterSent(claimId, input)),
    ),
    retry: useClaimMutation(claimId, (revisionId: string) => retryRevision(claimId, revisionId)),
  };
}
