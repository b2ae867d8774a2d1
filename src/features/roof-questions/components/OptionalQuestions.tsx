import HousePlus from 'lucide-react-native/icons/house-plus';
import Ruler from 'lucide-react-native/icons/ruler';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { StepperQuestion, TypedQuestion } from './NumberQuestions';
import { Question } from './Question';
import { QuestionGroup } from './QuestionGroup';
import { Trade } from '../../../shared/api';
import { ChipGroup, Text } from '../../../shared/ui';
import { isAnswered } from '../domain/answers';
import {
  EXTRA_FIELDS,
  EXTRA_ITEM_DEFAULTS,
  isTypedField,
  MEASUREMENT_FIELDS,
  type ExtraField,
} from '../domain/fields';
import { useRoofFormContext } from '../hooks/useRoofForm';

export function MeasurementQuestions() {
  const { t } = useTranslation('roofQuestions');
  return (
    <QuestionGroup icon={Ruler} title={t('measurements')} fields={MEASUREMENT_FIELDS}>
      {MEASUREMENT_FIELDS.map(field => (
        <TypedQuestion key={field} field={field} />
      ))}
    </QuestionGroup>
  );
}

/** A chip per item. Selecting it reveals the item's one question. */
export function ExtraItemQuestions() {
  const { t } = useTranslation('roofQuestions');
  const { answers, setAnswer } = useRoofFormContext();
  const isSelected = (field: ExtraField) => isAnswered(answers[field]) && answers[field] !== false;
  return (
    <QuestionGroup
      icon={HousePlus}
      title={t('extraItems')}
      fields={[...EXTRA_FIELDS, 'eave_overhang_in']}
    >
      <View className="gap-2 py-3">
        <Text variant="secondary" color="muted-foreground">
          {t('extraItemsHint')}
        </Text>
        <ChipGroup
          role="checkbox"
          options={EXTRA_FIELDS}
          getLabel={field => t(`fields.${field}.label`)}
          isSelected={isSelected}
          onPress={field => setAnswer(field, isSelected(field) ? null : EXTRA_ITEM_DEFAULTS[field])}
        />
      </View>
      {EXTRA_FIELDS.filter(isSelected).map(field => (
        <ExtraItemQuestion key={field} field={field} />
      ))}
    </QuestionGroup>
  );
}

function ExtraItemQuestion({ field }: { field: ExtraField }) {
  if (field === 'coordinated_trades') {
    return <TradesQuestion />;
  }
  if (field === 'ice_barrier_required') {
    return <TypedQuestion field="eave_overhang_in" />;
  }
  return isTypedField(field) ? <TypedQuestion field={field} /> : <StepperQuestion field={field} />;
}

function TradesQuestion() {
  const { t } = useTranslation('roofQuestions');
  const { answers, setAnswer } = useRoofFormContext();
  const trades = answers.coordinated_trades ?? [];
  const toggleTrade = (trade: Trade) =>
    trades.includes(trade) ? trades.filter(other => other !== trade) : [...trades, trade];
  return (
    <Question field="coordinated_trades">
      <ChipGroup
        role="checkbox"
        options={Object.values(Trade)}
        getLabel={trade => t(`trades.${trade}`)}
        isSelected={trade => trades.includes(trade)}
        onPress={trade => setAnswer('coordinated_trades', toggleTrade(trade))}
      />
    </Question>
  );
}
