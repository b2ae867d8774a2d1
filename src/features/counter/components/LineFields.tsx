import DollarSign from 'lucide-react-native/icons/dollar-sign';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Language, Unit } from '../../../shared/api';
import { FormTextField, NUMBER_INPUT_PROPS } from '../../../shared/forms';
import { LANGUAGE_NAMES } from '../../../shared/i18n';
import { CardList, ChipGroup, ListRow, Notice, Toggle } from '../../../shared/ui';
import type { LineEditor } from '../hooks/useLineEditor';

export function LineFields({ editor }: { editor: LineEditor }) {
  const { t } = useTranslation('counter');
  const { form, language } = editor;
  return (
    <>
      <ChipGroup
        options={Object.values(Language)}
        getLabel={option => LANGUAGE_NAMES[option]}
        isSelected={option => option === language}
        onPress={option => editor.setLanguage(option)}
      />
      <FormTextField
        key={`description.${language}`}
        control={form.control}
        name={`description.${language}`}
        label={t('editor.description')}
      />
      <AmountFields editor={editor} />
      {editor.canSavePrice && <ToggleField editor={editor} name="save_price" />}
      {editor.isQuantityEdited && (
        <Notice
          tone={editor.hasOwnWording ? 'warning' : 'info'}
          title={t(
            editor.hasOwnWording ? 'editor.checkJustification' : 'editor.justificationUpdates',
          )}
        />
      )}
      <FormTextField
        key={`justification.${language}`}
        control={form.control}
        name={`justification.${language}`}
        label={t('editor.justification')}
        placeholder={t('editor.justificationPlaceholder')}
        multiline
        className="!min-h-44"
      />
      {editor.isManual && (
        <FormTextField
          control={form.control}
          name="code"
          label={t('editor.code')}
          autoCapitalize="characters"
          autoCorrect={false}
        />
      )}
      <ToggleField editor={editor} name="payable_on_completion" />
    </>
  );
}

function AmountFields({ editor: { form, isManual } }: { editor: LineEditor }) {
  const { t } = useTranslation('counter');
  const unit = form.watch('unit');
  // With `w-0`, each label sets the width of its column, so that the columns stack at large text.
  const numberProps = { ...NUMBER_INPUT_PROPS, control: form.control, className: 'w-0' };
  return (
    <>
      <View className="flex-row flex-wrap gap-3">
        <View className="min-w-[47%] max-w-full grow">
          <FormTextField
            {...numberProps}
            name="quantity"
            label={t('editor.quantity')}
            unit={unit}
          />
        </View>
        <View className="min-w-[47%] max-w-full grow">
          <FormTextField
            {...numberProps}
            name="unit_price"
            label={t('editor.unitPrice')}
            icon={DollarSign}
          />
        </View>
      </View>
      {isManual && (
        <ChipGroup
          options={Object.values(Unit)}
          getLabel={option => t(`editor.units.${option}`)}
          isSelected={option => option === unit}
          onPress={option => form.setValue('unit', option, { shouldDirty: true })}
        />
      )}
    </>
  );
}

interface ToggleFieldProps {
  editor: LineEditor;
  name: 'save_price' | 'payable_on_completion';
}

function ToggleField({ editor: { form }, name }: ToggleFieldProps) {
  const { t } = useTranslation('counter');
  const label = t(`editor.${name}.label`);
  const toggle = (
    <Toggle
      label={label}
      isOn={form.watch(name)}
      onChange={isOn => form.setValue(name, isOn, { shouldDirty: true })}
    />
  );
  return (
    <CardList>
      <ListRow title={label} subtitle={t(`editor.${name}.hint`)} trailing={toggle} />
    </CardList>
  );
}
