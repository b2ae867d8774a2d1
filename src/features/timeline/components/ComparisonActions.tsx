import Plus from 'lucide-react-native/icons/plus';
import Reply from 'lucide-react-native/icons/reply';
import { useTranslation } from 'react-i18next';

import type { Comparison } from '../../../shared/api';
import { Button } from '../../../shared/ui';
import type { useComparisonCard } from '../hooks/useComparisonCard';

interface ComparisonActionsProps {
  comparison: Comparison;
  model: ReturnType<typeof useComparisonCard>;
}

export function ComparisonActions({ comparison, model }: ComparisonActionsProps) {
  const { t } = useTranslation('timeline', { keyPrefix: 'comparison' });
  const { proposedStatus, statusChange } = model;
  const supplementProps = { isPending: model.isStarting, onPress: model.startSupplement };
  return (
    <>
      {model.canAskAgain && <Button label={t('askAgain')} icon={Reply} {...supplementProps} />}
      {proposedStatus && (
        <Button
          label={t(`accept.${proposedStatus}`)}
          variant={model.canAskAgain ? 'secondary' : 'primary'}
          isPending={statusChange.isPending}
          onPress={() => statusChange.mutate(proposedStatus)}
        />
      )}
      {model.canAddItems && (
        <Button label={t('addItems')} icon={Plus} variant="secondary" {...supplementProps} />
      )}
      {model.canRevise && <Button label={t('revise')} icon={Reply} onPress={model.showCounter} />}
      {model.canContinue && (
        <Button
          label={t('continue', { number: comparison.revision_number + 1 })}
          onPress={model.showCounter}
        />
      )}
      {model.isEditable && !model.areLinesVisible && (
        <Button
          label={t(model.canAddItems ? 'adjustLines' : 'markLines')}
          variant={model.canAddItems ? 'link' : 'secondary'}
          onPress={model.showLines}
        />
      )}
    </>
  );
}
