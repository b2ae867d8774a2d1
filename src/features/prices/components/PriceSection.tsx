import { useTranslation } from 'react-i18next';

import type { Price } from '../../../shared/api';
import { formatMoney } from '../../../shared/format';
import { getCurrentLanguage } from '../../../shared/i18n';
import { CardList, ListRow, SectionLabel } from '../../../shared/ui';

interface PriceSectionProps {
  label: string;
  prices: Price[];
  onEdit(price: Price): void;
}

export function PriceSection({ label, prices, onEdit }: PriceSectionProps) {
  const { t } = useTranslation('prices');
  if (prices.length === 0) {
    return null;
  }
  return (
    <>
      <SectionLabel label={label} />
      <CardList>
        {prices.map(price => (
          <ListRow
            key={price.key}
            title={price.name[getCurrentLanguage()]}
            subtitle={t(`perUnit.${price.unit}`)}
            amount={formatMoney(price.saved_price ?? price.default_price)}
            onPress={() => onEdit(price)}
          />
        ))}
      </CardList>
    </>
  );
}
