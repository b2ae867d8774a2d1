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
      <View className="flex-row flex-wrap items-center gap-x-2 gap-y-3">
        {/* The button grows only once large text has wrapped it to a row of its own. */}
        <View className="max-w-full grow-[100] flex-row items-center gap-3">
          <IconTile icon={Coins} />
          <View className="shrink">
            <Text variant="bodyStrong">{name}</Text>
            <Text variant="secondary" color="muted-foreground">
              {t('packs.unitPrice', { price: unitPrice })}
            </Text>
          </View>
        </View>
        <Button
          // The spinner replaces the price, so that the button keeps its width.
          label={isPending ? '' : pack.displayPrice}
          accessibilityLabel={t('packs.buy', { name, price: pack.displayPrice })}
          isPending={isPending}
          isDisabled={isDisabled}
          className="min-w-[88px] grow !gap-0 !px-2"
          onPress={onBuy}
        />
      </View>
      {children}
    </Card>
  );
}
