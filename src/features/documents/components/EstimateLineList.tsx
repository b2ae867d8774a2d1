import Lock from 'lucide-react-native/icons/lock';
import Plus from 'lucide-react-native/icons/plus';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { SectionList, View } from 'react-native';

import { EstimateLineRow } from './EstimateLineRow';
import { EstimateSummaryCard } from './EstimateSummaryCard';
import { ReconciliationNotice } from './ReconciliationNotice';
import type { EstimateReview, EstimateSection } from '../../../shared/api';
import { formatMoney, joinDetails } from '../../../shared/format';
import { Badge, Button, CardListItem, Notice, SectionLabel, Text } from '../../../shared/ui';
import type { LineTarget } from '../hooks/useEstimateLineForm';

interface EstimateLineListProps {
  review: EstimateReview;
  onEdit(target: LineTarget): void;
}

export function EstimateLineList({ review, onEdit }: EstimateLineListProps) {
  const { t } = useTranslation('documents');
  const { reconciliation, is_frozen: isFrozen } = review.document;
  const sections = review.sections.map(section => {
    const title = joinDetails(...section.path) || t('review.unnamedSection');
    return { ...section, title, key: title, data: section.lines };
  });
  return (
    <SectionList
      sections={sections}
      stickySectionHeadersEnabled={false}
      ListHeaderComponent={
        <View className="gap-3 px-5 pt-1">
          {reconciliation && <ReconciliationNotice reconciliation={reconciliation} />}
          {isFrozen && <Notice tone="neutral" icon={Lock} title={t('review.frozen')} />}
        </View>
      }
      renderSectionHeader={({ section }) => (
        <SectionHeader title={section.title} section={section} />
      )}
      renderItem={({ item, index, section }) => (
        <View className="px-5">
          <CardListItem index={index} itemCount={section.lines.length}>
            <EstimateLineRow
              line={item}
              isDisabled={isFrozen}
              onPress={() => onEdit({ section: section.path, line: item })}
            />
          </CardListItem>
        </View>
      )}
      renderSectionFooter={({ section }) =>
        isFrozen ? null : (
          <Button
            label={t('line.add')}
            accessibilityLabel={t('review.addLineTo', { section: section.title })}
            icon={Plus}
            variant="link"
            className="mx-5 self-start"
            onPress={() => onEdit({ section: section.path })}
          />
        )
      }
      ListFooterComponent={
        <View className="px-5 pb-14">
          <EstimateSummaryCard review={review} />
        </View>
      }
    />
  );
}

function SectionHeader({ title, section }: { title: string; section: EstimateSection }) {
  const { t } = useTranslation('documents');
  return (
    <View className="items-end gap-1 bg-background px-5 pb-2 pt-3">
      <View className="flex-row items-end justify-between gap-3 self-stretch">
        <SectionLabel label={title} />
        <Text variant="secondaryStrong">{formatMoney(section.line_total)}</Text>
      </View>
      {section.printed_total !== null && (
        <Badge
          tone="warning"
          icon={TriangleAlert}
          label={t('review.sectionMismatch', { total: formatMoney(section.printed_total) })}
        />
      )}
    </View>
  );
}
