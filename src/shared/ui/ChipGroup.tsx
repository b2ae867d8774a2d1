import { View } from 'react-native';

import { Chip } from './Chip';

interface ChipGroupProps<Option> {
  options: readonly Option[];
  /** `checkbox` where several options can be selected together. */
  role?: 'radio' | 'checkbox';
  getLabel(option: Option): string;
  isSelected(option: Option): boolean;
  onPress(option: Option): void;
}

/** One chip per option, wrapped over as many rows as they need. */
export function ChipGroup<Option>({
  options,
  role,
  getLabel,
  isSelected,
  onPress,
}: ChipGroupProps<Option>) {
  return (
    <View role={role === 'checkbox' ? 'group' : 'radiogroup'} className="flex-row flex-wrap gap-2">
      {options.map((option, index) => (
        <Chip
          key={index}
          role={role}
          label={getLabel(option)}
          isSelected={isSelected(option)}
          onPress={() => onPress(option)}
        />
      ))}
    </View>
  );
}
