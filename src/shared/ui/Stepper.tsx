import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from './IconButton';
import { Text } from './Text';

interface StepperProps {
  label: string;
  /** Null until answered. */
  value: number | null;
  /** The value that the first press of plus sets. */
  initialValue?: number;
  min: number;
  max: number;
  /** Follows the number: "/12". */
  suffix?: string;
  onChange(value: number): void;
}

export function Stepper({
  label,
  value,
  min,
  max,
  initialValue = min,
  suffix = '',
  onChange,
}: StepperProps) {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-center">
      <IconButton
        icon={Minus}
        label={t('decrease', { label })}
        isDisabled={value !== null && value <= min}
        onPress={() => onChange(Math.max(min, (value ?? initialValue) - 1))}
      />
      <Text
        variant="title"
        aria-live="polite"
        aria-label={value === null ? t('notAnswered') : undefined}
        color={value === null ? 'muted-foreground' : 'foreground'}
        className="min-w-14 text-center"
      >
        {value === null ? '?' : `${value}${suffix}`}
      </Text>
      <IconButton
        icon={Plus}
        label={t('increase', { label })}
        isDisabled={value !== null && value >= max}
        onPress={() => onChange(value === null ? initialValue : value + 1)}
      />
    </View>
  );
}
