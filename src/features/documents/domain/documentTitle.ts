import { t } from 'i18next';

import { isImageType } from './isImageType';
import type { Document } from '../../../shared/api';

/** Photos are named by their count, because a camera's file names mean nothing to the user. */
export function getDocumentTitle({ mime, name, file_ids }: Document): string {
  return isImageType(mime)
    ? t('documents:photoCount', { count: file_ids.length })
    : name || t('documents:untitled');
}
