import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { attachPhoto, uploadLocalFile, type Claim, type PhotoShot } from '../../../shared/api';
import { useQueuedWrites, useWriteQueue, type WriteHandler } from '../../../shared/offline';
import { useServices } from '../../../shared/services';
import { showToast } from '../../../shared/ui';
import type { QueuedPhoto } from '../domain/shotList';

export const photoWriteHandler: WriteHandler<QueuedPhoto> = {
  kind: 'photo',
  async sendWrite({ claimId, payload }, { fileSystem }) {
    const upload = await uploadLocalFile(fileSystem, payload.file);
    await attachPhoto(claimId, payload.shot, { file_id: upload.id });
  },
  releaseWrite: ({ payload }, { fileSystem }) => fileSystem.deleteFile(payload.file),
};

/** Every photo is queued first, so that a lost signal or a restart never loses one. */
export function usePhotoQueue(claim: Claim) {
  const { t } = useTranslation('photos');
  const { fileSystem } = useServices();
  const queue = useWriteQueue();
  const writes = useQueuedWrites(photoWriteHandler, claim.id);

  const submission = useMutation({
    async mutationFn({ shot, file }: QueuedPhoto) {
      const payload: QueuedPhoto = { shot, file: await fileSystem.retainFile(file, claim.user_id) };
      const write = { kind: photoWriteHandler.kind, claimId: claim.id, targetId: shot, payload };
      if ((await queue.submitWrite(write)) === 'queued') {
        showToast('success', t('queuedToast'));
      }
    },
  });

  async function discardQueuedPhoto(shot: PhotoShot) {
    const write = writes.find(({ payload }) => payload.shot === shot);
    if (write) {
      await queue.discardWrite(write);
    }
  }

  return { writes, submitPhoto: submission.mutate, discardQueuedPhoto };
}
