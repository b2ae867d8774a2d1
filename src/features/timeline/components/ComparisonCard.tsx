import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ComparedLineList } from './ComparedLineList';
import { ComparisonActions } from './ComparisonActions';
import { GrantSheet } from './GrantSheet';
import { UnmarkedLineActions } from './UnmarkedLineActions';
import type { Claim, Comparison } from '../../../shared/api';
import { formatMoney } from '../../../shared/format';
import { Button, Card, Notice, ProgressBar, SectionLabel, Text } from '../../../shared/ui';
import { useComparisonCard } from '../hooks/useComparisonCard';

export function ComparisonCard({ claim, comparison }: { claim: Claim; comparison: Comparison }) {
  const { t } = useTranslation('timeline');
  const model = useComparisonCard(claim, comparison);
  return (
    <Card>
      {Number(comparison.granted_total) > 0 ? (
        <GrantedTotal comparison={comparison} />
      ) : (
        <RequestedTotal comparison={comparison} />
      )}
      {comparison.revision_number > 1 && Number(claim.approved_total) > 0 && (
        <Text variant="secondary" color="muted-foreground">
          {t('comparison.claimTotal', { total: formatMoney(claim.approved_total) })}
        </Text>
      )}
      {comparison.needs_line_confirmation && (
        <>
          <Notice
            tone="warning"
            title={t('comparison.unconfirmed')}
            message={t('comparison.unconfirmedHint')}
          />
          <Button label={t('comparison.checkLines')} onPress={model.reviewEstimate} />
        </>
      )}
      {model.needsMarking && <Notice tone="info" title={t('comparison.unmarkedHint')} />}
      {model.areLinesVisible && (
        <ComparedLineList
          lines={comparison.lines}
          onEdit={model.isEditable ? model.setEditedLine : undefined}
        />
      )}
      {model.needsMarking && model.unmarkedLines.length > 1 && (
        <UnmarkedLineActions claimId={claim.id} unmarkedLines={model.unmarkedLines} />
      )}
      <ComparisonActions comparison={comparison} model={model} />
      {model.editedLine && (
        <GrantSheet
          claimId={claim.id}
          line={model.editedLine}
          onClose={() => model.setEditedLine(null)}
        />
      )}
    </Card>
  );
}

function RequestedTotal({ comparison }: { comparison: Comparison }) {
  const { t } = useTranslation('timeline', { keyPrefix: 'comparison' });
  const { revision_number: number, sent_total } = comparison;
  return (
    <View>
      <SectionLabel label={number === 1 ? t('requested') : t('laterRequested', { number })} />
      <Text variant="screenTitle">{formatMoney(sent_total)}</Text>
    </View>
  );
}

function GrantedTotal({ comparison }: { comparison: Comparison }) {
  const { t } = useTranslation('timeline');
  const { revision_number: number, granted_total, sent_total } = comparison;
  const label = number === 1 ? t('comparison.title') : t('comparison.laterTitle', { number });
  return (
    <>
      <View>
        <SectionLabel label={label} />
        <View className="flex-row flex-wrap items-baseline gap-x-2">
          <Text variant="screenTitle">{formatMoney(granted_total)}</Text>
          <Text variant="secondary" color="muted-foreground">
            {t('comparison.ofTotal', { total: formatMoney(sent_total) })}
          </Text>
        </View>
      </View>
      <ProgressBar
        label={label}
        color="success"
        fraction={Math.min(Number(granted_total) / Number(sent_total), 1)}
      />
    </>
  );
}
