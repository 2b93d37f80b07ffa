import { defineErrorText, defineText } from '@/i18n';

export const [useText] = defineText(
  'deletion',
  {
    request: 'Request data deletion',
    requestHint: 'Ask every agency to erase what it holds',
    title: 'Delete your data?',
    explanation:
      'Each agency that has a case of yours will erase it, or tell you why it must keep it. When all have answered, your account is deleted. Until then you cannot file a new case.',
    warning: 'Your lab studies and health reports are erased at once. This cannot be undone.',
    signedOutAt:
      'Your sign-in at {{host}} has expired. To reach its agencies too, sign in there and ask again.',
    password: 'Password',
    passwordMissing: 'Enter your password.',
    confirm: 'Delete my data',
    passwordAt: 'Password at {{host}}',
    requested:
      'You asked for deletion on {{date}}. Your account goes when every agency has answered.',
    cannotFile:
      'You asked for deletion on {{date}}, so a new case would be erased too. To file one, withdraw the request.',
    withdraw: 'Withdraw the request',
    screen: 'Data deletion',
    none: 'No deletion request is waiting',
    openProfile: 'Open Profile',
    askCase: 'Ask to delete this case',
    caseTitle: 'Delete this case?',
    caseExplanation:
      'The agency will erase the case and its files for good, or tell you why it must keep them. Its answer appears in Profile on this phone.',
    confirmCase: 'Ask for deletion',
    caseRequest: 'Deletion of a guest’s case',
    caseRequested: 'Asked for on {{date}}.',
    pending: 'Waiting',
    erased: 'Erased',
    kept: 'Kept',
    withdrawn: 'Withdrawn',
    deleted: 'Your account was deleted',
    deletedHint:
      'As you asked, the account at {{host}} is gone, and this phone keeps nothing else of it.',
    dismiss: 'Remove this notice',
  },
  {
    request: 'Solicitar la eliminación de datos',
    requestHint: 'Pida a cada organismo que elimine lo que tiene',
    title: '¿Eliminar sus datos?',
    explanation:
      'Cada organismo que tenga un caso suyo lo eliminará o le dirá por qué debe conservarlo. Cuando todos respondan, se eliminará su cuenta. Hasta entonces no podrá presentar casos nuevos.',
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
    cannotFile:
      'Pidió la eliminación el {{date}}, así que un caso nuevo también se eliminaría. Para presentarlo, retire la solicitud.',
    withdraw: 'Retirar la solicitud',
    screen: 'Eliminación de datos',
    none: 'No hay ninguna solicitud en espera',
    openProfile: 'Abrir Perfil',
    askCase: 'Pedir que se elimine este caso',
    caseTitle: '¿Eliminar este caso?',
    caseExplanation:
      'El organismo eliminará el caso y sus archivos para siempre, o le dirá por qué debe conservarlos. Su respuesta aparecerá en Perfil, en este teléfono.',
    confirmCase: 'Pedir la eliminación',
    caseRequest: 'Eliminación de un caso de invitado',
    caseRequested: 'Solicitada el {{date}}.',
    pending: 'En espera',
    erased: 'Eliminados',
    kept: 'Conservados',
    withdrawn: 'Retirada',
    deleted: 'Su cuenta fue eliminada',
    deletedHint:
      'Como lo pidió, la cuenta en {{host}} ya no existe, y este teléfono no guarda nada más de ella.',
    dismiss: 'Quitar este aviso',
  },
);

defineErrorText(
  { deletion_pending: 'Your data awaits deletion. Withdraw that request in Profile to file.' },
  {
    deletion_pending:
      'Sus datos están por eliminarse. Retire esa solicitud en Perfil para presentar.',
  },
);

/** How a server is named to people. */
export const hostOf = (server: string) => server.split('/')[2] ?? server;
