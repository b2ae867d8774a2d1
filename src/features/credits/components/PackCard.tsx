import Coins from 'lucide-react-native/icons/coins';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, Card, IconTile, Text } from '../../../shared/ui';
import { formatPrice } from '../domain/formatPrice';
import type { PricedPack } from '../hooks/usePacksQuery';

type PackCardProps = PropsWithChildren<{
  pack: PricedPack;
  isPending: boolean;
  isDisabled: boolean;
  onBuy(): void;
}>;

export function PackCard({ pack, isPending, isDisabled, onBuy, children }: PackCardProps) {
  const { t } = useTranslation(['credits', 'common']);
  const name = t('common:creditCount', { count: pack.creditCount });
  const unitPrice = formatPrice(pack.price / pack.creditCount, pack.currencyCode);
  return (
    <Card>
      <View className="flex-row flex-wrap items-center justify-end gap-3">
        <IconTile icon={Coins} />
        <View className="min-w-20 flex-1">
          <Text variant="bodyStrong">{name}</Text>
          <Text variant="secondary" color="muted-foreground">
            {t('packs.unitPrice', { price: unitPrice })}
          </Text>
        </View>
        <Button
          // The spinner replaces the price, so that the button keeps its width.
          label={isPending ? '' : pack.displayPrice}
          accessibilityLabel={t('packs.buy', { name, price: pack.displayPrice })}
          isPending={isPending}
          isDisabled={isDisabled}
          className="min-w-[92px] !gap-0 !px-3"
          onPress={onBuy}
        />
      </View>
      {children}
    </Card>
  );
}
