import Plus from 'lucide-react-native/icons/plus';
import Reply from 'lucide-react-native/icons/reply';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ComparedLineRow } from './ComparedLineRow';
import { GrantSheet } from './GrantSheet';
import type { Claim, Comparison } from '../../../shared/api';
import { formatMoney } from '../../../shared/format';
import { Button, Card, Notice, ProgressBar, SectionLabel, Text } from '../../../shared/ui';
import { useComparisonCard } from '../hooks/useComparisonCard';

export function ComparisonCard({ claim, comparison }: { claim: Claim; comparison: Comparison }) {
  const { t } = useTranslation('timeline');
  const model = useComparisonCard(claim, comparison);
  const { proposedStatus, statusChange } = model;
  return (
    <Card>
      <GrantedTotal comparison={comparison} />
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
      {model.areLinesVisible ? (
        <View>
          {comparison.lines.map(line => (
            <ComparedLineRow
              key={line.id}
              line={line}
              isEditable={model.isEditable}
              onPress={() => model.setEditedLine(line)}
            />
          ))}
        </View>
      ) : (
        model.isEditable && (
          <Button label={t('comparison.markLines')} variant="secondary" onPress={model.showLines} />
        )
      )}
      {model.needsMarking && <Notice tone="info" title={t('comparison.unmarkedHint')} />}
      {proposedStatus && (
        <Button
          label={t(`comparison.accept.${proposedStatus}`)}
          variant={model.canAskAgain ? 'secondary' : 'primary'}
          isPending={statusChange.isPending}
          onPress={() => statusChange.mutate(proposedStatus)}
        />
      )}
      {model.canAskAgain && (
        <Button
          label={t('comparison.askAgain')}
          icon={Reply}
          isPending={model.isStarting}
          onPress={model.startSupplement}
        />
      )}
      {model.canAddItems && (
        <Button
          label={t('comparison.addItems')}
          icon={Plus}
          variant="secondary"
          isPending={model.isStarting}
          onPress={model.startSupplement}
        />
      )}
      {comparison.is_superseded && claim.status !== 'closed' && (
        <Button
          label={t('comparison.continue', { number: comparison.revision_number + 1 })}
          onPress={model.showCounter}
        />
      )}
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
