import type { ProcedureSigner } from '@govproc/core/catalog';
import { dayIn, dayInWords } from '@govproc/core/forms';
import type { Language } from '@govproc/core/language';
import { formatCode, type Invitation } from '@govproc/core/signing';
import type { AgencyRow } from '../../agencies';
import type { Edition } from '../application/edition';

/** It names no procedure and holds no answers, since the address may be mistyped. */
export function invitationMail(
  language: Language,
  agency: AgencyRow,
  { applicant }: Edition,
  { label }: ProcedureSigner,
  { link, code, expiresAt }: Invitation,
) {
  const name = applicant.fullName;
  const day = dayInWords(dayIn(agency.timeZone, new Date(expiresAt)), agency.locale);
  const [subject, ...paragraphs] = {
    en: [
      `You are asked to sign an application to ${agency.name}`,
      `Someone who gives their name as “${name}” asks you to sign as “${label}”. Read the application, then sign or decline:`,
      link,
      `Or type ${formatCode(code)} into Track in the app. You need an account of your own. The invitation ends on ${day}. If you do not know this person, ignore it.`,
    ],
    es: [
      `Le piden firmar una solicitud ante ${agency.name}`,
      `Una persona que dice llamarse «${name}» le pide que firme como «${label}». Lea la solicitud y decida si firma:`,
      link,
      `También puede escribir ${formatCode(code)} en la pestaña Seguir de la aplicación. Necesita una cuenta propia. La invitación termina el ${day}. Si no conoce a esta persona, ignórela.`,
    ],
  }[language] as [string, ...string[]];
  return { subject, text: `${paragraphs.join('\n\n')}\n` };
}
