import { defineText } from '@/i18n';

export const [useText] = defineText(
  'deletion',
  {
    request: 'Request data deletion',
    requestHint: 'Ask every agency to erase what it holds',
    title: 'Delete your data?',
    explanation:
      'Each agency that has a case of yours will erase it, or tell you why it must keep it. When all have answered, your account is deleted.',
    warning: 'Your lab studies and health reports are erased at once. This cannot be undone.',
    signedOutAt:
      'Your sign-in at {{host}} has expired. To reach its agencies too, sign in there and ask again.',
    password: 'Password',
    passwordMissing: 'Enter your password.',
    confirm: 'Delete my data',
    passwordAt: 'Password at {{host}}',
    requested:
      'You asked for deletion on {{date}}. Your account goes when every agency has answered.',
    pending: 'Waiting',
    erased: 'Erased',
    kept: 'Kept',
    withdrawn: 'Withdrawn',
    deleted: 'Your account was deleted',
    deletedHint: 'The account at {{host}} is gone, and this phone keeps nothing else of it.',
    dismiss: 'Remove this notice',
  },
  {
    request: 'Solicitar la eliminación de datos',
    requestHint: 'Pida a cada organismo que elimine lo que tiene',
    title: '¿Eliminar sus datos?',
    explanation:
      'Cada organismo que tenga un caso suyo lo eliminará o le dirá por qué debe conservarlo. Cuando todos respondan, se eliminará su cuenta.',
    warning:
      'Sus estudios de laboratorio e informes de salud se eliminan de inmediato. No se puede deshacer.',
    signedOutAt:
      'Su sesión en {{host}} venció. Para incluir a sus organismos, inicie sesión allí y pídalo de nuevo.',
    password: 'Contraseña',
    passwordMissing: 'Escriba su contraseña.',
    confirm: 'Eliminar mis datos',
    passwordAt: 'Contraseña en {{host}}',
    requested:
      'Pidió la eliminación el {{date}}. Su cuenta se eliminará cuando todos los organismos respondan.',
    pending: 'En espera',
    erased: 'Eliminados',
    kept: 'Conservados',
    withdrawn: 'Retirada',
    deleted: 'Su cuenta fue eliminada',
    deletedHint: 'La cuenta en {{host}} ya no existe, y este teléfono no guarda nada más de ella.',
    dismiss: 'Quitar este aviso',
  },
);

/** How a server is named to people. */
export const hostOf = (server: string) => server.split('/')[2] ?? server;
