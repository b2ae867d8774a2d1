import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { Question } from './Question';
import { NUMBER_INPUT_PROPS } from '../../../shared/forms';
import { Input, Stepper } from '../../../shared/ui';
import { STEPPER_FIELDS, TYPED_FIELDS, type StepperField, type TypedField } from '../domain/fields';
import { useRoofFormContext } from '../hooks/useRoofForm';

/** Fits `1,250.75 LF` at the default text size. */
const INPUT_WIDTH = 124;

export function TypedQuestion({ field }: { field: TypedField }) {
  const { t } = useTranslation('roofQuestions');
  const { fontScale } = useWindowDimensions();
  const form = useRoofFormContext();
  const input = (
    <View className="shrink" style={{ flexBasis: INPUT_WIDTH * fontScale }}>
      <Input
        {...NUMBER_INPUT_PROPS}
        label={t(`fields.${field}.label`)}
        unit={TYPED_FIELDS[field].unit}
        className="text-right font-semibold"
        isInvalid={field in form.errors}
        value={String(form.answers[field] ?? '')}
        onChangeText={text => form.setAnswer(field, text)}
      />
    </View>
  );
  return <Question field={field} control={input} />;
}

export function StepperQuestion({ field, drawing }: { field: StepperField; drawing?: ReactNode }) {
  const { t } = useTranslation('roofQuestions');
  const form = useRoofFormContext();
  const stepper = (
    <View className="flex-row items-center gap-2">
      {drawing}
      <Stepper
        {...STEPPER_FIELDS[field]}
        label={t(`fields.${field}.label`)}
        value={form.answers[field] ?? null}
        onChange={value => form.setAnswer(field, value)}
      />
    </View>
  );
  return <Question field={field} control={stepper} />;
}
