import { t } from 'i18next';

import type { Document } from '../../../shared/api';

export function isImageType(mimeType: string): boolean {
  return mimeType.startsWith('image/');
}

/** Photos are named by their count, because a camera's file names mean nothing to the user. */
export function getDocumentTitle({ mime, name, file_ids }: Document): string {
  return isImageType(mime)
    ? t('documents:photoCount', { count: file_ids.length })
    : name || t('documents:untitled');
}
