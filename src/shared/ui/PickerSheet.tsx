import { Picker } from '@react-native-picker/picker';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from './Button';
import { Card } from './Card';
import { Sheet } from './Sheet';
import { useTheme } from '../theme/useTheme';

interface PickerSheetProps<Value> {
  title: string;
  options: { value: Value; label: string }[];
  initialValue: Value;
  isPending?: boolean;
  onSave(value: Value): void;
  onClose(): void;
}

/** The platform's picker, in a sheet because it is a 216-point wheel on iOS. */
export function PickerSheet<Value extends string>({
  title,
  options,
  initialValue,
  isPending,
  onSave,
  onClose,
}: PickerSheetProps<Value>) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [value, setValue] = useState(initialValue);
  const colorStyle = { color: colors.foreground, backgroundColor: colors.card };
  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={<Button label={t('save')} isPending={isPending} onPress={() => onSave(value)} />}
    >
      <Card>
        <Picker
          accessibilityLabel={title}
          selectedValue={value}
          onValueChange={selectedValue => setValue(selectedValue)}
          style={colorStyle}
          itemStyle={colorStyle}
          dropdownIconColor={colors.foreground}
        >
          {options.map(option => (
            <Picker.Item key={option.value} {...option} />
          ))}
        </Picker>
      </Card>
    </Sheet>
  );
}
