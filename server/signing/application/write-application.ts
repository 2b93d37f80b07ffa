import { dayIn, listAnswers, type Answers, type Form } from '@govproc/core/forms';
import { languageOf } from '@govproc/core/language';
import {
  createDocument,
  finishDocument,
  INK,
  keepRoom,
  writeText,
  type Document,
} from '../../platform/pdf/document';
import { BODY, NOTE, writeHeading, writeLetterhead, writeSignatureSection } from './stationery';
import { TEXT } from './text';

export interface Application {
  agency: { name: string; primaryColor: string; locale: string };
  procedure: Form & { name: string };
  number: string;
  signer: { fullName: string; nationalId: string };
  answers: Answers;
  attachments: { docKey: string; label: string | null; name: string; sha256: string }[];
  date: Date;
}

function writeFact(
  doc: Document,
  label: string,
  value: string,
  more: { color?: string; under?: string } = {},
) {
  keepRoom(doc, more.under ? 52 : 38);
  writeText(doc, label, NOTE);
  writeText(doc, value, { ...BODY, color: more.color, align: 'left' });
  if (more.under) writeText(doc, more.under, { ...NOTE, size: 9.5 });
  doc.y += 6;
}

/** The PDF that a citizen signs in the wizard: all that the case will hand to the agency. */
export function writeApplication(application: Application): Promise<Uint8Array> {
  const { agency, procedure, signer, attachments, date } = application;
  const text = TEXT[languageOf(agency.locale)];
  const reference = `${text.application} ${application.number}`;
  const doc = createDocument({
    title: `${reference}: ${procedure.name}`,
    language: agency.locale,
    date,
  });

  writeLetterhead(doc, agency, procedure.name);
  writeText(doc, reference, { ...BODY, color: INK.muted });

  writeHeading(doc, text.applicant);
  writeFact(doc, text.name, signer.fullName);
  writeFact(doc, text.nationalId, signer.nationalId);

  const reading = { locale: agency.locale, today: dayIn('UTC', date) };
  for (const { section, entry, rows } of listAnswers(procedure, application.answers, reading)) {
    writeHeading(doc, entry ?? section ?? text.answers);
    for (const { field, label, answer, text: shown } of rows) {
      if (shown === undefined) writeFact(doc, label, text.unanswered, { color: INK.muted });
      else writeFact(doc, label, field?.type === 'date' ? `${shown} (${answer})` : shown);
    }
  }

  if (attachments.length > 0) {
    writeHeading(doc, text.attachments, 52);
    for (const { docKey, label, name, sha256 } of attachments) {
      writeFact(doc, label ?? docKey, name, { under: `SHA-256 ${sha256}` });
    }
    writeText(doc, text.fingerprints, NOTE);
  }

  writeSignatureSection(doc, text.signature, text.covers);
  return finishDocument(doc, (page, count) => `${reference} · ${text.page(page, count)}`);
}
