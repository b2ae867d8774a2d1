import Flag from 'lucide-react-native/icons/flag';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { SectionList, View } from 'react-native';

import { LineCard } from './LineCard';
import type { Counter } from '../../../shared/api';
import { formatMoney } from '../../../shared/format';
import { Button, Notice, SectionLabel, Text } from '../../../shared/ui';
import type { CounterModel } from '../hooks/useCounterScreen';

export function LineList({ counter, model }: { counter: Counter; model: CounterModel }) {
  const { t } = useTranslation('counter');
  return (
    <SectionList
      sections={model.groups}
      stickySectionHeadersEnabled={false}
      renderSectionHeader={({ section }) => (
        <View className="min-h-9 flex-row flex-wrap-reverse items-center gap-x-3 content-center px-5 pb-1">
          <View className="shrink grow basis-24">
            <SectionLabel label={t(`groups.${section.key}`)} />
          </View>
          {section.key === model.groups[0].key && (
            <Button
              label={t('addLine')}
              icon={Plus}
              variant="link"
              isDisabled={model.isReadOnly}
              onPress={model.addLine}
            />
          )}
        </View>
      )}
      renderItem={({ item: line }) => (
        <View className="px-5">
          <LineCard
            line={line}
            isReadOnly={model.isReadOnly}
            onIncludedChange={isIncluded => model.setIncluded(line.id, isIncluded)}
            onEdit={() => model.editLine(line)}
          />
        </View>
      )}
      ListFooterComponent={<TotalNotes completionTotal={counter.payable_on_completion_total} />}
      {...model.refreshProps}
    />
  );
}

function TotalNotes({ completionTotal }: { completionTotal: string }) {
  const { t } = useTranslation('counter');
  return (
    <View className="gap-3 px-5 pb-6">
      {Number(completionTotal) > 0 && (
        <Notice
          tone="warning"
          icon={Flag}
          title={t('completion.title', { amount: formatMoney(completionTotal) })}
          message={t('completion.message')}
        />
      )}
      <Text variant="secondary" color="muted-foreground" className="text-center">
        {t('estimateNote')}
      </Text>
    </View>
  );
}
