import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';

import { HistoryRow } from './HistoryRow';
import { PackList } from './PackList';
import { SectionError, SectionSkeleton } from './SectionStates';
import { AmountPanel, Card, CardListItem, QueryView, SectionLabel, Text } from '../../../shared/ui';
import type { CreditsModel } from '../hooks/useCreditsScreen';

/** The balance and the packs, as the header of the virtualized history. */
export function CreditsView({
  accountQuery,
  historyQuery,
  refreshProps,
  ...packListProps
}: CreditsModel) {
  const { t } = useTranslation(['credits', 'common']);
  const entries = historyQuery.data ?? [];
  return (
    <QueryView query={accountQuery}>
      {user => (
        <FlatList
          data={entries}
          renderItem={({ item, index }) => (
            <CardListItem index={index} itemCount={entries.length}>
              <HistoryRow entry={item} />
            </CardListItem>
          )}
          ListHeaderComponent={
            <View className="gap-3 pb-3">
              <AmountPanel
                label={t('balance')}
                amount={t('common:creditCount', { count: user.credit_balance })}
                caption={t('explanation')}
              />
              <SectionLabel label={t('packs.title')} />
              <PackList userId={user.id} {...packListProps} />
              <SectionLabel label={t('history.title')} />
            </View>
          }
          ListEmptyComponent={<HistoryPlaceholder historyQuery={historyQuery} />}
          contentContainerClassName="px-5 pb-12 pt-2"
          {...refreshProps}
        />
      )}
    </QueryView>
  );
}

function HistoryPlaceholder({ historyQuery }: Pick<CreditsModel, 'historyQuery'>) {
  const { t } = useTranslation('credits');
  if (historyQuery.data) {
    return (
      <Card>
        <Text variant="secondary" color="muted-foreground">
          {t('history.empty')}
        </Text>
      </Card>
    );
  }
  return historyQuery.isError ? <SectionError query={historyQuery} /> : <SectionSkeleton />;
}
