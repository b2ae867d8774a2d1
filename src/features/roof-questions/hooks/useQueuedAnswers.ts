import { updateRoofProfile, type RoofAnswers } from '../../../shared/api';
import { useQueuedWrites, type QueuedWrite, type WriteHandler } from '../../../shared/offline';

export const roofProfileWriteHandler: WriteHandler<RoofAnswers> = {
  kind: 'roofProfile',
  sendWrite: write => updateRoofProfile(write.claimId, write.payload),
};

/** The claim's saved answers that the server has not accepted yet. They share one write. */
export function useQueuedAnswers(claimId: string): QueuedWrite<RoofAnswers> | undefined {
  return useQueuedWrites(roofProfileWriteHandler, claimId)[0];
}
