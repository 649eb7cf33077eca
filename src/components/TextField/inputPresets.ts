import type {TextFieldProps} from './TextField';

export const EMAIL_INPUT = {
  icon: 'email',
  inputMode: 'email',
  autoCapitalize: 'none',
  autoCorrect: false,
  autoComplete: 'username',
} satisfies Partial<TextFieldProps>;

export const CURRENT_PASSWORD_INPUT = {
  icon: 'lock',
  secureTextEntry: true,
  autoCapitalize: 'none',
  autoCorrect: false,
  autoComplete: 'current-password',
} satisfies Partial<TextFieldProps>;

export const NEW_PASSWORD_INPUT = {
  ...CURRENT_PASSWORD_INPUT,
  autoComplete: 'new-password',
} satisfies Partial<TextFieldProps>;
