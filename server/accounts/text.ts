import type { Language } from '@govproc/core/language';

const en = {
  confirm: {
    subject: 'Confirm your e-mail address',
    before: 'Type this code in the app, under Profile, to confirm your address:',
    after:
      'It works once, for a day. If you made no account, someone mistyped their address: ignore this message.',
  },
  reset: {
    subject: 'Your password reset code',
    before: 'Type this code in the app to choose a new password:',
    after: 'It works once, for 30 minutes. If you did not ask for it, ignore this message.',
  },
};

const es: typeof en = {
  confirm: {
    subject: 'Confirme su correo',
    before: 'Escriba este código en la aplicación, en Perfil, para confirmar su correo:',
    after:
      'Sirve una sola vez, durante un día. Si no creó ninguna cuenta, alguien escribió mal su correo: ignore este mensaje.',
  },
  reset: {
    subject: 'Su código para restablecer la contraseña',
    before: 'Escriba este código en la aplicación para elegir una contraseña nueva:',
    after: 'Sirve una sola vez, durante 30 minutos. Si no lo pidió, ignore este mensaje.',
  },
};

export type Purpose = keyof typeof en;

export function codeMail(language: Language, purpose: Purpose, code: string) {
  const { subject, before, after } = { en, es }[language][purpose];
  return { subject, text: `${before}\n\n${code}\n\n${after}\n` };
}
