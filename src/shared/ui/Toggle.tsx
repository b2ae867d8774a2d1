import { clsx } from 'clsx';
import { Pressable, View } from 'react-native';

interface ToggleProps {
  label: string;
  isOn: boolean;
  onChange(isOn: boolean): void;
}

/** A switch with a 48 dp target. The platform's own is too small for a gloved hand. */
export function Toggle({ label, isOn, onChange }: ToggleProps) {
  return (
    <Pressable
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      className="h-12 justify-center active:opacity-70"
    >
      <View
        className={clsx(
          'w-[52px] rounded-full p-[3px]',
          isOn ? 'items-end bg-primary' : 'items-start bg-input-border',
        )}
      >
        <View className="size-6 rounded-full bg-primary-foreground" />
      </View>
    </Pressable>
  );
}
