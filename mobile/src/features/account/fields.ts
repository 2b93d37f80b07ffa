import { MIN_PASSWORD_LENGTH } from '@govproc/core/accounts/rules';
import { useText } from './text';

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
