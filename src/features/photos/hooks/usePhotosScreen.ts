import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';

import { getPhotosQueryOptions } from './photosQueryOptions';
import { usePhotoQueue } from './usePhotoQueue';
import { deletePhoto, type PhotoShot } from '../../../shared/api';
import { useClaimMutation } from '../../../shared/query';
import type { LocalFile } from '../../../shared/services';
import { useCurrentClaim, useShowClaimTab } from '../../claims';
import { buildShotList, hasPhoto, needsAttention, type ShotEntry } from '../domain/shotList';

export function usePhotosScreen() {
  const claim = useCurrentClaim();
  const showTab = useShowClaimTab();
  const { writes, submitPhoto, discardQueuedPhoto } = usePhotoQueue(claim);
  const [viewedShot, setViewedShot] = useState<PhotoShot | null>(null);
  const photosQuery = useQuery(getPhotosQueryOptions(claim.id));
  const deletion = useClaimMutation(claim.id, (shot: PhotoShot) => deletePhoto(claim.id, shot));
  const entries = buildShotList(photosQuery.data?.requirements ?? [], writes);
  const closeViewer = () => setViewedShot(null);

  return {
    photosQuery,
    requiredCount: entries.length,
    takenCount: entries.filter(hasPhoto).length,
    neededEntries: entries.filter(needsAttention),
    takenEntries: entries.filter(entry => !needsAttention(entry)),
    viewedEntry: entries.find(entry => entry.shot === viewedShot),
    openViewer: setViewedShot,
    closeViewer,
    addPhoto(shot: PhotoShot, file: LocalFile) {
      closeViewer();
      submitPhoto({ shot, file });
    },
    isRemoving: deletion.isPending,
    removePhoto({ shot, queuedFile }: ShotEntry) {
      if (queuedFile) {
        closeViewer();
        discardQueuedPhoto(shot);
      } else {
        deletion.mutate(shot, { onSuccess: closeViewer });
      }
    },
    dismissRefusal: discardQueuedPhoto,
    showSendTab: () => showTab('Send'),
  };
}
