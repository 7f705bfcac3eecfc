import type { TextFieldProps } from '../../components/TextField';

export const EMAIL_FIELD_PROPS: TextFieldProps = {
  label: 'E-mail',
  icon: 'mail-outline',
  placeholder: 'you@example.com',
  inputMode: 'email',
  autoCapitalize: 'none',
  autoComplete: 'email',
  autoCorrect: false,
};
