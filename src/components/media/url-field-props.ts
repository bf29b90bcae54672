import type { TextInputProps } from 'react-native';

export const URL_FIELD_PROPS = {
  inputMode: 'url',
  autoCapitalize: 'none',
  autoCorrect: false,
  placeholder: 'https://',
} satisfies TextInputProps;
