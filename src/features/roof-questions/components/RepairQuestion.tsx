import Wrench from 'lucide-react-native/icons/wrench';
import { useTranslation } from 'react-i18next';

import { Question } from './Question';
import { ReplacementReason } from '../../../shared/api';
import { formatQuantity } from '../../../shared/format';
import { ChipGroup, Notice } from '../../../shared/ui';
import { useRoofFormContext } from '../hooks/useRoofForm';

const OPTIONS = [null, ...Object.values(ReplacementReason)];

export function RepairQuestion() {
  const { t } = useTranslation('roofQuestions');
  const { isRepair, prefill, answers, setAnswer } = useRoofFormContext();
  const carrierSquares = Number(prefill?.carrier_squares);
  return (
    <Question field="replacement_reason">
      {isRepair && (
        <Notice
          tone="warning"
          icon={Wrench}
          title={
            carrierSquares > 0
              ? t('partialReplacement', { squares: formatQuantity(carrierSquares) })
              : t('noReplacement')
          }
        />
      )}
      <ChipGroup
        options={OPTIONS}
        getLabel={reason => t(`replacementReasons.${reason ?? 'none'}`)}
        isSelected={reason => reason === answers.replacement_reason}
        onPress={reason => setAnswer('replacement_reason', reason)}
      />
    </Question>
  );
}
