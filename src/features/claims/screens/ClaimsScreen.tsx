import House from 'lucide-react-native/icons/house';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';

import { formatMoney } from '../../../shared/format';
import {
  AmountPanel,
  Button,
  EmptyState,
  QueryView,
  Screen,
  Text,
  TitleHeader,
} from '../../../shared/ui';
import { ClaimCard } from '../components/ClaimCard';
import { CreditBadge } from '../components/CreditBadge';
import { FilterBar } from '../components/FilterBar';
import { useClaimsScreen } from '../hooks/useClaimsScreen';

export function ClaimsScreen() {
  const { t } = useTranslation('claims');
  const model = useClaimsScreen();
  return (
    <Screen>
      <TitleHeader
        title={t('title')}
        trailing={
          model.creditBalance !== undefined && (
            <CreditBadge creditCount={model.creditBalance} onPress={model.showCredits} />
          )
        }
      />
      <QueryView query={model.claimsQuery}>
        {({ claims, outstanding_total, approved_total }) =>
          claims.length === 0 ? (
            <EmptyState icon={House} title={t('empty.title')} message={t('empty.message')}>
              <Button label={t('newClaim')} icon={Plus} onPress={model.startNewClaim} />
            </EmptyState>
          ) : (
            <>
              <FlatList
                data={model.visibleClaims}
                renderItem={({ item }) => (
                  <ClaimCard claim={item} onPress={() => model.showClaim(item.id)} />
                )}
                ListHeaderComponent={
                  <>
                    <View className="px-5 pb-3">
                      <AmountPanel
                        label={t('outstanding')}
                        amount={formatMoney(outstanding_total)}
                        caption={t('approvedTotal', { total: formatMoney(approved_total) })}
                      />
                    </View>
                    <FilterBar {...model.filterBarProps} />
                  </>
                }
                ListEmptyComponent={
                  <Text color="muted-foreground" className="p-8 text-center">
                    {t('noMatches')}
                  </Text>
                }
                contentContainerClassName="gap-3 pb-24 pt-2"
                keyboardShouldPersistTaps="handled"
                {...model.refreshProps}
              />
              <Button
                label={t('newClaim')}
                icon={Plus}
                className="absolute bottom-4 right-5 !rounded-full !px-5"
                onPress={model.startNewClaim}
              />
            </>
          )
        }
      </QueryView>
    </Screen>
  );
}
