import { useEffect, useRef, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ScrollToViewContext, type ViewRef } from './QuestionScrollView';
import type { RoofField } from '../../../shared/api';
import { formatQuantity } from '../../../shared/format';
import { useRequiredContext } from '../../../shared/hooks/useRequiredContext';
import { Badge, Button, FieldError, Text, TextColumn } from '../../../shared/ui';
import { hasSameAnswer } from '../domain/answers';
import { useRoofFormContext } from '../hooks/useRoofForm';

type QuestionProps = PropsWithChildren<{
  field: RoofField;
  /** Shown beside the label. `children` are shown below it. */
  control?: ReactNode;
}>;

/** A row of a card: one field's label, hint, source and error, around its control. */
export function Question({ field, control, children }: QuestionProps) {
  const { t } = useTranslation('roofQuestions');
  const form = useRoofFormContext();
  const rowRef = useScrollToFirstError(field);
  const source = form.getSource(field);
  return (
    <View ref={rowRef} collapsable={false} className="gap-2 py-3">
      <View className="flex-row flex-wrap items-center justify-end gap-2">
        <TextColumn>
          <View className="flex-row flex-wrap items-center gap-x-2 gap-y-0.5">
            <Text variant="bodyStrong" className="max-w-full">
              {t(`fields.${field}.label`)}
            </Text>
            {source && <Badge tone="info" label={t(`sources.${source}`)} />}
          </View>
          <Text variant="secondary" color="muted-foreground">
            {t(`fields.${field}.hint`)}
          </Text>
        </TextColumn>
        {control}
      </View>
      {children}
      <FieldError message={form.errors[field]?.message} />
      <ReportSuggestion field={field} />
    </View>
  );
}

/** A report never replaces an answer, so a measurement that differs is offered instead. */
function ReportSuggestion({ field }: { field: RoofField }) {
  const { t } = useTranslation('roofQuestions');
  const { prefill, answers, setAnswer } = useRoofFormContext();
  if (prefill?.sources[field] !== 'report' || hasSameAnswer(field, answers, prefill.profile)) {
    return null;
  }
  const measurement = prefill.profile[field];
  return (
    <Button
      label={t('useReportValue', { value: formatQuantity(Number(measurement)) })}
      variant="link"
      className="-my-2 self-end"
      onPress={() => setAnswer(field, measurement)}
    />
  );
}

function useScrollToFirstError(field: RoofField) {
  const { firstError, errors } = useRoofFormContext();
  const scrollToView = useRequiredContext(ScrollToViewContext);
  const rowRef = useRef<ViewRef>(null);
  const isInvalid = field in errors;
  useEffect(() => {
    if (isInvalid && firstError.field === field && rowRef.current) {
      scrollToView(rowRef.current);
    }
  }, [isInvalid, firstError, field, scrollToView]);
  return rowRef;
}
