import type { TFunction } from 'i18next';

import type { CollectionItem } from '../../../shared/api';
import { getCurrentLanguage } from '../../../shared/i18n';

/** Only the recoverable depreciation has no description. */
export function getCollectionItemName(item: CollectionItem, t: TFunction<'timeline'>): string {
  return item.description?.[getCurrentLanguage()] ?? t('collection.depreciation');
}
