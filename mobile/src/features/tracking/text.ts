import { defineText } from '@/i18n';

export const [useText] = defineText(
  'tracking',
  {
    title: 'Track a case',
    subtitle: 'Check any case with its tracking code. No account is needed.',
    code: 'Tracking code',
    codeHint: 'The 10 characters you got when you submitted.',
    malformed: 'A code has 10 letters and digits, and never O, I, 0 or 1.',
    unknown: 'No case has this code. Check it and try again.',
    lookUp: 'Check status',
    actElsewhere:
      'The agency needs something. To see what, type this code on the phone that filed the case, or open My cases if it was filed with an account. Without either, contact the agency and give it this code.',
    open: 'Open case',
    verify: 'Verify a document',
  },
  {
    title: 'Seguir un caso',
    subtitle: 'Consulte cualquier caso con su código. No necesita cuenta.',
    code: 'Código de seguimiento',
    codeHint: 'Los 10 caracteres que recibió al enviar el trámite.',
    malformed: 'Un código tiene 10 letras y cifras, y nunca O, I, 0 ni 1.',
    unknown: 'Ningún caso tiene este código. Revíselo e inténtelo de nuevo.',
    lookUp: 'Consultar estado',
    actElsewhere:
      'El organismo necesita algo. Para ver qué, escriba este código en el teléfono con el que se presentó el caso, o abra Mis casos si se presentó con una cuenta. Si no tiene ninguno, comuníquese con el organismo y dele este código.',
    open: 'Abrir el caso',
    verify: 'Verificar un documento',
  },
);
