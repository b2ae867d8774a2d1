import { clsx } from 'clsx';
import { Pressable } from 'react-native';

import { Text } from './Text';

interface ChipProps {
  label: string;
  /** `checkbox` where several chips can be selected together. */
  role?: 'radio' | 'checkbox';
  isSelected: boolean;
  onPress(): void;
}

export function Chip({ label, role = 'radio', isSelected, onPress }: ChipProps) {
  return (
    <Pressable
      role={role}
      aria-label={label}
      aria-checked={isSelected}
      hitSlop={2}
      onPress={() => onPress()}
      className={clsx(
        'min-h-11 max-w-full justify-center rounded-3xl border px-4 py-1.5 active:opacity-70',
        isSelected ? 'border-foreground bg-foreground' : 'border-border bg-card',
      )}
    >
      <Text variant="secondaryStrong" color={isSelected ? 'background' : 'foreground'}>
        {label}
      </Text>
    </Pressable>
  );
}
