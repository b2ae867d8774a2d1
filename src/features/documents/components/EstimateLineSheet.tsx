import Trash from 'lucide-react-native/icons/trash';
import { Children, type PropsWithChildren } from 'react';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Document } from '../../../shared/api';
import { FormTextField, NUMBER_INPUT_PROPS } from '../../../shared/forms';
import { Button, ConfirmSheet, ListRow, Sheet, Text, TextColumn, Toggle } from '../../../shared/ui';
import { useEstimateLineForm, type LineTarget } from '../hooks/useEstimateLineForm';

interface EstimateLineSheetProps {
  document: Document;
  target: LineTarget;
  onClose(): void;
}

export function EstimateLineSheet({ document, target, onClose }: EstimateLineSheetProps) {
  const { t } = useTranslation(['documents', 'common']);
  const model = useEstimateLineForm(document, target, onClose);
  const { line } = target;
  return (
    <Sheet
      title={t(line ? 'line.edit' : 'line.add')}
      footer={
        <Button label={t('common:save')} isPending={model.isSaving} onPress={model.saveLine} />
      }
      hasUnsavedInput={model.hasUnsavedInput}
      onClose={onClose}
    >
      <Text color="muted-foreground">{t('line.hint')}</Text>
      <LineFields control={model.control} />
      {line && (
        <Button
          label={t('line.delete')}
          icon={Trash}
          variant="destructive"
          onPress={model.deletionPrompt.open}
        />
      )}
      {line && model.deletionPrompt.isOpen && (
        <ConfirmSheet
          title={t('line.confirmDelete')}
          message={line.description}
          confirmLabel={t('common:confirmDelete')}
          isDestructive
          isPending={model.isDeleting}
          onConfirm={() => model.deleteLine(line.id)}
          onClose={model.deletionPrompt.close}
        />
      )}
    </Sheet>
  );
}

function LineFields({ control }: Pick<ReturnType<typeof useEstimateLineForm>, 'control'>) {
  const { t } = useTranslation('documents');
  const numberProps = { control, ...NUMBER_INPUT_PROPS };
  const textProps = { control, autoCorrect: false };
  return (
    <>
      <FormTextField {...textProps} name="description" label={t('line.description')} />
      <FieldRow>
        <FormTextField {...numberProps} name="quantity" label={t('line.quantity')} />
        <FormTextField
          {...textProps}
          name="unit"
          label={t('line.unit')}
          autoCapitalize="characters"
        />
      </FieldRow>
      <FieldRow>
        <FormTextField {...numberProps} name="unit_price" label={t('line.unitPrice')} />
        <FormTextField
          {...textProps}
          name="line_no"
          label={t('line.number')}
          autoCapitalize="none"
        />
      </FieldRow>
      <FormTextField
        {...numberProps}
        name="total"
        label={t('line.total')}
        placeholder={t('line.totalPlaceholder')}
      />
      <Controller
        control={control}
        name="is_paid_when_incurred"
        render={({ field }) => (
          <ListRow
            title={t('review.paidWhenIncurred')}
            trailing={
              <Toggle
                label={t('review.paidWhenIncurred')}
                isOn={field.value}
                onChange={field.onChange}
              />
            }
          />
        )}
      />
    </>
  );
}

function FieldRow({ children }: PropsWithChildren) {
  return (
    <View className="flex-row flex-wrap gap-3">
      {Children.map(children, field => (
        <TextColumn>{field}</TextColumn>
      ))}
    </View>
  );
}
