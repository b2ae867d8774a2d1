import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';

import { ClaimCard } from './ClaimCard';
import { FilterBar } from './FilterBar';
import type { ClaimList } from '../../../shared/api';
import { formatMoney } from '../../../shared/format';
import { AmountPanel, Button, FORM_SCROLL_PROPS, Text } from '../../../shared/ui';
import type { ClaimsModel } from '../hooks/useClaimsScreen';

/** A search hides the totals and the button, which would fill the space above the keyboard. */
export function ClaimCardList({ list, model }: { list: ClaimList; model: ClaimsModel }) {
  const { t } = useTranslation('claims');
  const header = (
    <>
      {!model.isSearching && (
        <View className="px-5 pb-3">
          <AmountPanel
            label={t('outstanding')}
            amount={formatMoney(list.outstanding_total)}
            caption={t('approvedTotal', { total: formatMoney(list.approved_total) })}
          />
        </View>
      )}
      <FilterBar {...model.filterBarProps} />
    </>
  );
  return (
    <>
      <FlatList
        data={model.visibleClaims}
        renderItem={({ item }) => (
          <ClaimCard claim={item} onPress={() => model.showClaim(item.id)} />
        )}
        ListHeaderComponent={header}
        ListEmptyComponent={
          <Text color="muted-foreground" className="p-8 text-center">
            {t('noMatches')}
          </Text>
        }
        contentContainerClassName="gap-3 pb-24 pt-2"
        {...FORM_SCROLL_PROPS}
        {...model.refreshProps}
      />
      {!model.isSearching && (
        <Button
          label={t('newClaim')}
          icon={Plus}
          className="absolute bottom-4 right-5 !rounded-full !px-5 shadow-lg"
          onPress={model.startNewClaim}
        />
      )}
    </>
  );
}
