import { SUPPORTING_DOC_KEY } from '@govproc/core/catalog';
import { dayIn, listAnswers } from '@govproc/core/forms';
import { languageOf } from '@govproc/core/language';
import { LIMITS } from '@govproc/core/limits';
import { printedText } from '@govproc/core/markdown';
import {
  createDocument,
  finishDocument,
  INK,
  keepRoom,
  writeText,
  type Document,
} from '../../platform/pdf/document';
import type { Overflow } from '../pdf/fill/fill-form';
import { Refused } from '../pdf/refusals';
import {
  BODY,
  NOTE,
  PAPER,
  writeContinuations,
  writeFact,
  writeHeading,
  writeLetterhead,
  writeSignatureBox,
} from './stationery';
import { TEXT, type Text } from './text';
import type { Application, Person } from './write-application';

/** What the agency's own form, which comes first, has taken. */
export interface OnForm {
  pages: number;
  /** The paths of the answers that it shows. */
  shown: Set<string>;
  overflows: Overflow[];
}

function writePerson(doc: Document, text: Text, heading: string, person: Person) {
  writeHeading(doc, heading);
  writeFact(doc, person.confirmedBy ? text.confirmedName : text.name, person.fullName);
  writeFact(doc, person.confirmedBy ? text.confirmedId : text.nationalId, person.nationalId);
}

function writeAnswers(
  doc: Document,
  text: Text,
  { agency, procedure, answers, date }: Application,
  onForm?: OnForm,
) {
  const reading = { locale: agency.locale, today: dayIn(agency.timeZone, date) };
  for (const { section, entry, rows } of listAnswers(procedure, answers, reading)) {
    const listed = rows.filter(
      ({ path, answer }) => !onForm || (answer !== undefined && !onForm.shown.has(path)),
    );
    if (listed.length > 0) writeHeading(doc, entry ?? section ?? text.answers);
    for (const { field, label, answer, text: shown } of listed) {
      if (shown === undefined) writeFact(doc, label, text.unanswered, INK.muted);
      else writeFact(doc, label, field?.type === 'date' ? `${shown} (${answer})` : shown);
    }
  }
}

function writeLocation(doc: Document, text: Text, { location, agency }: Application) {
  if (!location) return;
  writeHeading(doc, text.location);
  const { lat, lng, accuracyM, at } = location;
  writeFact(doc, text.coordinates, `${lat}, ${lng} (± ${Math.round(accuracyM)} m)`);
  const taken = new Date(at).toLocaleString(agency.locale, {
    timeZone: agency.timeZone,
    dateStyle: 'long',
    timeStyle: 'short',
  });
  writeFact(doc, text.locatedAt, taken);
}

function writeAttachments(doc: Document, text: Text, { attachments }: Application) {
  if (attachments.length === 0) return;
  writeHeading(doc, text.attachments, 64);
  for (const { docKey, label, name, sha256 } of attachments) {
    const isBuiltIn = docKey === SUPPORTING_DOC_KEY && (!label || label === TEXT.en.supporting);
    keepRoom(doc, 64);
    writeFact(doc, isBuiltIn ? text.supporting : (label ?? docKey), name);
    doc.y -= 6;
    // Small enough for one line, so that it can be copied and searched for whole.
    writeText(doc, `SHA-256 ${sha256}`, { ...NOTE, size: 8.5 });
    doc.y += 6;
  }
  writeText(doc, text.fingerprints, NOTE);
}

/** Our own pages: the whole application, or what follows the agency's form. */
export async function writePages(application: Application, boxLabels: string[], onForm?: OnForm) {
  const { agency, procedure, applicant, signsAs, date } = application;
  const text = TEXT[languageOf(agency.locale)];
  const reference = `${text.application} ${application.number}`;
  const doc = createDocument({
    title: `${reference}: ${procedure.name}`,
    language: agency.locale,
    date,
    paper: PAPER,
  });
  const before = onForm?.pages ?? 0;
  doc.on('pageAdded', () => {
    if (before + doc.bufferedPageRange().count > LIMITS.signedPdfPages)
      throw new Refused(
        'too_many_pages',
        `The application has more than ${LIMITS.signedPdfPages} pages.`,
      );
  });

  writeLetterhead(doc, agency, onForm ? `${text.annex} ${application.number}` : reference);
  writeFact(doc, text.procedure, procedure.name);
  writeText(doc, text.notIssued, NOTE);

  writePerson(doc, text, signsAs ? text.applicantAsFiled : text.applicant, applicant);
  if (signsAs) {
    writePerson(doc, text, text.signsAs, signsAs);
    writeText(doc, text.renamed, NOTE);
  }

  writeContinuations(doc, text, onForm?.overflows ?? [], (name) => {
    const fill = procedure.template?.fills.find(({ into }) => [into].flat().includes(name));
    return procedure.fields.find(({ key }) => key === fill?.answer)?.label;
  });
  writeAnswers(doc, text, application, onForm);
  writeLocation(doc, text, application);
  writeAttachments(doc, text, application);
  if (procedure.declaration) {
    writeHeading(doc, text.declaration);
    writeText(doc, printedText(procedure.declaration), BODY);
  }

  writeHeading(doc, text.signature, 160);
  writeText(doc, onForm ? text.coversForm : text.covers, NOTE);
  const frames = boxLabels.map((label) => writeSignatureBox(doc, label));
  const pdf = await finishDocument(
    doc,
    (page, count) => `${reference} · ${text.page(before + page, before + count)}`,
  );
  return { pdf, frames };
}
