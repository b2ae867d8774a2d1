import { clsx } from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import { Pressable } from 'react-native';

import { Icon } from './Icon';

const VARIANT_CLASSES = {
  filled: 'rounded-button bg-muted',
  outlined: 'rounded-full border border-border bg-card',
  plain: '',
};

interface IconButtonProps {
  icon: LucideIcon;
  label: string;
  variant?: keyof typeof VARIANT_CLASSES;
  isDisabled?: boolean;
  onPress(): void;
}

export function IconButton({
  icon,
  label,
  variant = 'filled',
  isDisabled,
  onPress,
}: IconButtonProps) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      className={clsx(
        'size-12 items-center justify-center active:opacity-60',
        VARIANT_CLASSES[variant],
        isDisabled && 'opacity-40',
      )}
    >
      <Icon icon={icon} size={variant === 'plain' ? 24 : 20} />
    </Pressable>
  );
}
