import type { Language } from '@govproc/core/language';

const en = {
  application: 'Application',
  applicant: 'Applicant',
  name: 'Name, as declared',
  nationalId: 'ID number, as declared',
  answers: 'Answers',
  unanswered: 'Not answered',
  attachments: 'Attached documents',
  fingerprints: 'Each SHA-256 fingerprint identifies one exact file.',
  signature: 'Signature',
  covers: 'The signature covers all that is listed above. It is void if any of it changes.',
  page: (page: number, count: number) => `Page ${page} of ${count}`,
};

export const TEXT: Record<Language, typeof en> = {
  en,
  es: {
    application: 'Solicitud',
    applicant: 'Solicitante',
    name: 'Nombre declarado',
    nationalId: 'Número de identificación declarado',
    answers: 'Respuestas',
    unanswered: 'Sin respuesta',
    attachments: 'Documentos adjuntos',
    fingerprints: 'Cada huella SHA-256 identifica un archivo exacto.',
    signature: 'Firma',
    covers: 'La firma cubre todo lo indicado arriba. Queda sin efecto si algo de ello cambia.',
    page: (page, count) => `Página ${page} de ${count}`,
  },
};
