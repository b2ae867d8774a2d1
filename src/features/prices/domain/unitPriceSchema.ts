import { t } from 'i18next';

import { createRequiredNumberSchema } from '../../../shared/forms';

/** The server's limit. */
const MAX_UNIT_PRICE = 1_000_000;

export const unitPriceSchema = createRequiredNumberSchema(MAX_UNIT_PRICE).refine(
  price => Number(price) > 0,
  { error: () => t('zeroPrice', { ns: 'prices' }) },
);
