import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { type Claim, type Collection } from '../../../shared/api';
import { formatDate, formatMoney } from '../../../shared/format';
import { AmountPanel, Card, ListRow, Notice, SectionLabel, Text } from '../../../shared/ui';
import { getCollectionItemName } from '../domain/collectionItemName';

export function CollectionCard({ claim, collection }: { claim: Claim; collection: Collection }) {
  const { t } = useTranslation('timeline');
  const total = formatMoney(collection.total);
  if (collection.items.length === 0) {
    return <Notice tone="success" icon={Check} title={t('collection.nothingWithheld')} />;
  }
  if (claim.collected_at) {
    const label = t('collection.collected', { date: formatDate(claim.collected_at) });
    return <AmountPanel label={label} amount={total} />;
  }
  return (
    <Card>
      <View>
        <SectionLabel label={t('collection.title')} />
        <Text variant="screenTitle">{total}</Text>
        <Text variant="secondary" color="muted-foreground">
          {t('collection.hint')}
        </Text>
      </View>
      <View>
        {collection.items.map((item, index) => (
          <View key={index} className="border-t border-border">
            <ListRow
              title={getCollectionItemName(item, t)}
              subtitle={t(`collection.kinds.${item.kind}`)}
              amount={formatMoney(item.amount)}
            />
          </View>
        ))}
      </View>
    </Card>
  );
}
