import type { PhotoRequirement, PhotoShot } from '../../../shared/api';
import type { QueuedWrite } from '../../../shared/offline';
import type { LocalFile } from '../../../shared/services';

export interface QueuedPhoto {
  shot: PhotoShot;
  file: LocalFile;
}

export interface ShotEntry extends PhotoRequirement {
  /** A photo that is saved on the phone and has not reached the server. */
  queuedFile?: LocalFile;
  /** Why the server refused the latest photo. */
  refusalMessage?: string;
}

export function buildShotList(
  requirements: PhotoRequirement[],
  writes: QueuedWrite<QueuedPhoto>[],
): ShotEntry[] {
  return requirements.map(requirement => {
    const write = writes.find(({ payload }) => payload.shot === requirement.shot);
    return write?.refusalMessage
      ? { ...requirement, refusalMessage: write.refusalMessage }
      : { ...requirement, queuedFile: write?.payload.file };
  });
}

export function hasPhoto(entry: ShotEntry): boolean {
  return entry.done || entry.queuedFile !== undefined;
}

/** A refused retake needs attention although its shot still has the earlier photo. */
export function needsAttention(entry: ShotEntry): boolean {
  return !hasPhoto(entry) || entry.refusalMessage !== undefined;
}
