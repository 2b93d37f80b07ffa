import { defineText } from '@/i18n';

export const [useCheckText] = defineText(
  'check',
  {
    title: 'Check what applies to me',
    invitation: 'Can you apply, what do you bring, and what does it cost you?',
    privacy: 'No account needed. Your answers stay on this phone until you submit a form.',
    finish: 'See what applies',
    result: 'What applies to you',
    mayApply: 'You can apply',
    mayApplyHint: 'Going by your answers. The agency makes the decision.',
    listReady: 'Your list is ready',
    mayNotApply: 'This procedure is not for you',
    noDocuments: 'You need no documents.',
    change: 'Change my answers',
    forget: 'Clear my answers',
    share: 'Share my list',
    copied: 'Your list was copied',
  },
  {
    title: 'Ver qué me corresponde',
    invitation: '¿Puede solicitarlo, qué debe presentar y cuánto le cuesta?',
    privacy:
      'No necesita cuenta. Sus respuestas quedan en este teléfono hasta que envíe un formulario.',
    finish: 'Ver el resultado',
    result: 'Lo que le corresponde',
    mayApply: 'Puede solicitarlo',
    mayApplyHint: 'Según sus respuestas. La decisión es del organismo.',
    listReady: 'Su lista está preparada',
    mayNotApply: 'Este trámite no le corresponde',
    noDocuments: 'No necesita documentos.',
    change: 'Cambiar mis respuestas',
    forget: 'Borrar mis respuestas',
    share: 'Compartir mi lista',
    copied: 'Se copió su lista',
  },
);
