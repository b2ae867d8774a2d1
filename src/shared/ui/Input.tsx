import { clsx } from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import { useState, type ComponentRef, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';

import { Icon } from './Icon';
import { MAX_FONT_SCALE, Text } from './Text';
import { useTheme } from '../theme/useTheme';

export interface InputProps extends TextInputProps {
  ref?: Ref<ComponentRef<typeof TextInput>>;
  label: string;
  icon?: LucideIcon;
  /** Shown after the text: "LF". */
  unit?: string;
  isInvalid?: boolean;
}

/** The box alone, with `label` for screen readers. `TextField` also shows the label and an error. */
export function Input({
  label,
  icon,
  unit,
  isInvalid,
  className,
  onFocus,
  onBlur,
  ...props
}: InputProps) {
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const validBorderClass = isFocused ? 'border-primary' : 'border-input-border';
  return (
    <View
      className={clsx(
        'min-h-[52px] flex-row items-center gap-2 rounded-input bg-card',
        isFocused || isInvalid ? 'border-2 px-[13px]' : 'border px-3.5 py-px',
        isInvalid ? 'border-destructive' : validBorderClass,
      )}
    >
      {icon && <Icon icon={icon} color="muted-foreground" />}
      <TextInput
        aria-label={label}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        placeholderTextColor={colors['muted-foreground']}
        textAlignVertical={props.multiline ? 'top' : 'center'}
        className={clsx(
          'min-w-0 flex-1 self-stretch py-3 text-[16px] text-foreground',
          props.multiline && 'min-h-32',
          className,
        )}
        onFocus={event => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={event => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        {...props}
      />
      {unit ? (
        <Text variant="secondary" color="muted-foreground">
          {unit}
        </Text>
      ) : null}
    </View>
  );
}
