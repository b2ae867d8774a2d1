import { clsx } from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import { ActivityIndicator, Pressable } from 'react-native';

import { Icon } from './Icon';
import { Text } from './Text';
import { useTheme } from '../theme/useTheme';

const VARIANTS = {
  primary: { containerClass: 'min-h-[52px] bg-primary px-4', color: 'primary-foreground' },
  secondary: {
    containerClass: 'min-h-[52px] border border-border bg-card px-4',
    color: 'foreground',
  },
  destructive: { containerClass: 'min-h-[52px] bg-destructive-fill px-4', color: 'destructive' },
  link: { containerClass: 'min-h-12', color: 'link' },
} as const;

interface ButtonProps {
  label: string;
  /** For a label that needs its context: "Take photo: valley". */
  accessibilityLabel?: string;
  icon?: LucideIcon;
  variant?: keyof typeof VARIANTS;
  isDisabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isPending?: boolean;
  className?: string;
  onPress(): void;
}

export function Button({
  label,
  accessibilityLabel = label,
  icon,
  variant = 'primary',
  isDisabled,
  isPending,
  className,
  onPress,
}: ButtonProps) {
  const { colors } = useTheme();
  const { containerClass, color } = VARIANTS[variant];
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      aria-busy={isPending}
      disabled={isDisabled || isPending}
      onPress={() => onPress()}
      className={clsx(
        'flex-row items-center justify-center gap-2 rounded-button py-2 active:opacity-70',
        containerClass,
        isDisabled && 'opacity-50',
        className,
      )}
    >
      {isPending ? (
        <ActivityIndicator color={colors[color]} />
      ) : (
        icon && <Icon icon={icon} color={color} />
      )}
      <Text variant="bodyStrong" color={color} className="shrink text-center">
        {label}
      </Text>
    </Pressable>
  );
}
