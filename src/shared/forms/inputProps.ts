import type { TextInputProps } from 'react-native';

export const EMAIL_INPUT_PROPS = {
  inputMode: 'email',
  autoCapitalize: 'none',
  autoCorrect: false,
} satisfies TextInputProps;

export const NUMBER_INPUT_PROPS = {
  inputMode: 'decimal',
  selectTextOnFocus: true,
} satisfies TextInputProps;
