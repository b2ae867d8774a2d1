import { View } from 'react-native';

import { Input, type InputProps } from './Input';
import { Text } from './Text';

export interface TextFieldProps extends Omit<InputProps, 'isInvalid'> {
  error?: string;
}

export function TextField({ error, ...props }: TextFieldProps) {
  return (
    <View className="gap-1.5">
      <Text variant="secondaryStrong" aria-hidden>
        {props.label}
      </Text>
      <Input {...props} isInvalid={Boolean(error)} />
      <FieldError message={error} />
    </View>
  );
}

export function FieldError({ message }: { message?: string }) {
  return message ? (
    <Text role="alert" aria-live="polite" variant="secondary" color="destructive">
      {message}
    </Text>
  ) : null;
}
