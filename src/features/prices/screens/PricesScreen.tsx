import Search from 'lucide-react-native/icons/search';
import { useTranslation } from 'react-i18next';

import { BackHeader, Input, QueryView, Screen, ScreenBody, Text } from '../../../shared/ui';
import { PriceSection } from '../components/PriceSection';
import { PriceSheet } from '../components/PriceSheet';
import { usePricesScreen } from '../hooks/usePricesScreen';

export function PricesScreen() {
  const { t } = useTranslation('prices');
  const model = usePricesScreen();
  return (
    <Screen>
      <BackHeader title={t('title')} />
      <QueryView query={model.pricesQuery}>
        {() => (
          <ScreenBody onRefresh={model.pricesQuery.refetch}>
            <Text variant="secondary" color="muted-foreground">
              {t('introduction')}
            </Text>
            <Input
              label={t('search')}
              placeholder={t('search')}
              icon={Search}
              inputMode="search"
              autoCorrect={false}
              value={model.searchText}
              onChangeText={model.setSearchText}
            />
            <PriceSection
              label={t('savedPrices')}
              prices={model.savedPrices}
              onEdit={model.editPrice}
            />
            <PriceSection
              label={t('defaultPrices')}
              prices={model.defaultPrices}
              onEdit={model.editPrice}
            />
            <Text variant="secondary" color="muted-foreground" className="px-4 py-2 text-center">
              {t(model.hasMatches ? 'defaultsNote' : 'noMatches')}
            </Text>
          </ScreenBody>
        )}
      </QueryView>
      {model.editedPrice && <PriceSheet price={model.editedPrice} onClose={model.closeEditor} />}
    </Screen>
  );
}
