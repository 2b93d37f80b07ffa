import { MIN_PASSWORD_LENGTH } from '@govproc/core/accounts';
import { defineText } from '@/i18n';

const [useText] = defineText(
  'account-fields',
  {
    email: 'Email',
    password: 'Password',
    newPassword: 'New password',
    fullName: 'Full name',
    nationalId: 'National ID',
    phone: 'Phone',
    emailInvalid: 'Enter an email address, such as name@example.org.',
    passwordMissing: 'Enter your password.',
    passwordRule: 'Use at least {{length}} characters.',
    fullNameHint: 'As on your ID. It appears on what you sign.',
    fullNameInvalid: 'Enter your full name.',
    nationalIdInvalid: 'Enter your national ID number.',
    phoneInvalid: 'This phone number is too long.',
    code: 'Code from the email',
    codeInvalid: 'Enter the code from the email.',
  },
  {
    email: 'Correo',
    password: 'Contraseña',
    newPassword: 'Contraseña nueva',
    fullName: 'Nombre completo',
    nationalId: 'Documento de identidad',
    phone: 'Teléfono',
    emailInvalid: 'Escriba un correo, como nombre@ejemplo.org.',
    passwordMissing: 'Escriba su contraseña.',
    passwordRule: 'Use al menos {{length}} caracteres.',
    fullNameHint: 'Como en su documento. Aparece en lo que firme.',
    fullNameInvalid: 'Escriba su nombre completo.',
    nationalIdInvalid: 'Escriba el número de su documento.',
    phoneInvalid: 'Este teléfono es demasiado largo.',
    code: 'Código del correo',
    codeInvalid: 'Escriba el código del correo.',
  },
);

/** The label, keypad, autofill hint and error of each account field, for `FormField`. */
export function useAccountFields() {
  const t = useText();
  const rule = t('passwordRule', { length: MIN_PASSWORD_LENGTH });
  const verbatim = { autoCapitalize: 'none', autoCorrect: false } as const;
  return {
    email: {
      label: t('email'),
      invalidText: t('emailInvalid'),
      inputMode: 'email',
      autoComplete: 'email',
      ...verbatim,
    },
    password: {
      label: t('password'),
      invalidText: t('passwordMissing'),
      secureTextEntry: true,
      autoComplete: 'current-password',
    },
    newPassword: {
      label: t('newPassword'),
      hint: rule,
      invalidText: rule,
      secureTextEntry: true,
      autoComplete: 'new-password',
    },
    fullName: {
      label: t('fullName'),
      hint: t('fullNameHint'),
      invalidText: t('fullNameInvalid'),
      autoComplete: 'name',
      autoCapitalize: 'words',
    },
    nationalId: { label: t('nationalId'), invalidText: t('nationalIdInvalid'), ...verbatim },
    phone: {
      label: t('phone'),
      optional: true,
      invalidText: t('phoneInvalid'),
      inputMode: 'tel',
      autoComplete: 'tel',
    },
    code: {
      label: t('code'),
      invalidText: t('codeInvalid'),
      autoComplete: 'one-time-code',
      ...verbatim,
    },
  } as const;
}
