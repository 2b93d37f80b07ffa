import type { CaseStatus } from '@govproc/core/cases';
import type { Language } from '@govproc/core/language';
import type { CaseRow } from '../cases';

export type MailedKind = Exclude<keyof Wording, 'moves' | 'forAccount' | 'forGuest'>;

interface Wording {
  moves: Record<CaseStatus, string>;
  status: (number: string, move: string) => string;
  appointment_cancelled: (number: string) => string;
  appointment_missed: (number: string) => string;
  document_revoked: (number: string) => string;
  signer_answered: (number: string) => string;
  signature_voided: (number: string) => string;
  forAccount: string;
  forGuest: string;
}

const TEXT: Record<Language, Wording> = {
  en: {
    moves: {
      draft: 'is a draft',
      submitted: 'was submitted',
      in_review: 'is in review',
      action_required: 'needs action from you',
      approved: 'was approved',
      rejected: 'was rejected',
      closed: 'was closed',
      cancelled: 'was cancelled',
    },
    status: (number, move) => `Your case ${number} ${move}`,
    appointment_cancelled: (number) => `The appointment for your case ${number} was cancelled`,
    appointment_missed: (number) => `You missed the appointment for your case ${number}`,
    document_revoked: (number) => `A document issued in your case ${number} was revoked`,
    signer_answered: (number) => `Someone you invited to sign application ${number} has answered`,
    signature_voided: (number) =>
      `Application ${number} changed, so any signature on it no longer counts`,
    forAccount: 'Open the app for the details. You can turn these e-mails off in Profile.',
    forGuest:
      'For the details, type your tracking code in the app on the phone that filed the case.',
  },
  es: {
    moves: {
      draft: 'es un borrador',
      submitted: 'fue presentado',
      in_review: 'está en revisión',
      action_required: 'requiere una acción suya',
      approved: 'fue aprobado',
      rejected: 'fue rechazado',
      closed: 'fue cerrado',
      cancelled: 'fue cancelado',
    },
    status: (number, move) => `Su caso ${number} ${move}`,
    appointment_cancelled: (number) => `Se canceló la cita de su caso ${number}`,
    appointment_missed: (number) => `No acudió a la cita de su caso ${number}`,
    document_revoked: (number) => `Se revocó un documento emitido en su caso ${number}`,
    signer_answered: (number) => `Respondió una persona invitada a firmar la solicitud ${number}`,
    signature_voided: (number) => `La solicitud ${number} cambió, así que sus firmas ya no valen`,
    forAccount:
      'Abra la aplicación para ver los detalles. Puede desactivar estos correos en Perfil.',
    forGuest:
      'Para ver los detalles, escriba su código de seguimiento en la aplicación, en el teléfono con el que presentó el caso.',
  },
};

export function writeMail(language: Language, kind: MailedKind, agencyName: string, row: CaseRow) {
  const words = TEXT[language];
  const subject = words[kind](row.number, words.moves[row.status]);
  const next = row.userId ? words.forAccount : words.forGuest;
  return { subject, text: `${subject}.\n\n${next}\n\n${agencyName}\n` };
}
