import { useTranslation } from 'react-i18next';

import { StepperQuestion, TypedQuestion } from './NumberQuestions';
import { PitchDrawing } from './PitchDrawing';
import { Question } from './Question';
import { RepairQuestion } from './RepairQuestion';
import { Covering } from '../../../shared/api';
import { CardList, ChipGroup, Toggle } from '../../../shared/ui';
import { isAnswered } from '../domain/answers';
import { LENGTH_FIELDS } from '../domain/fields';
import { useRoofFormContext } from '../hooks/useRoofForm';

export function MainQuestions() {
  const { t } = useTranslation('roofQuestions');
  const { answers, isRepair, setAnswer } = useRoofFormContext();
  return (
    <>
      <CardList>
        <Question field="prior_covering">
          <ChipGroup
            options={Object.values(Covering)}
            getLabel={covering => t(`coverings.${covering}`)}
            isSelected={covering => covering === answers.prior_covering}
            onPress={covering => setAnswer('prior_covering', covering)}
          />
        </Question>
      </CardList>
      <CardList>
        <StepperQuestion
          field="pitch_rise"
          drawing={<PitchDrawing rise={answers.pitch_rise ?? null} />}
        />
        <StepperQuestion field="stories" />
        <StepperQuestion field="vents" />
      </CardList>
      <CardList>
        <TypedQuestion field="squares" />
        {(isRepair || isAnswered(answers.replacement_reason)) && <RepairQuestion />}
        {LENGTH_FIELDS.map(field => (
          <TypedQuestion key={field} field={field} />
        ))}
        <Question
          field="permit_required"
          control={
            <Toggle
              label={t('fields.permit_required.label')}
              isOn={answers.permit_required ?? false}
              onChange={isOn => setAnswer('permit_required', isOn)}
            />
          }
        />
      </CardList>
    </>
  );
}
