import type { ProcedureContent, ProcedureSigner } from '@govproc/core/catalog';
import type { CaseLocation } from '@govproc/core/cases';
import { dayIn, type Answers } from '@govproc/core/forms';
import { languageOf } from '@govproc/core/language';
import { LIMITS } from '@govproc/core/limits';
import { chooseBox, markBoxOf, type ChosenBox } from '../forms/choose-box';
import { templateValues } from '../forms/template-values';
import { appendPagesOf } from '../pdf/add-pages';
import { fillForm } from '../pdf/fill/fill-form';
import { makeReadOnly } from '../pdf/fill/settle-form';
import { lockOn } from '../pdf/locks';
import { withSignable, type SignableDocument } from '../pdf/open-signable';
import type { Page } from '../pdf/pages';
import { refusal, refusalFor } from '../pdf/refusals';
import { APPLICANT_BOX, NO_BOX, ROLE_KEY, SEAL_BOX, signerBox } from '../pdf/roles';
import { signatureFieldAt } from '../pdf/signature-field';
import { Revision } from '../pdf/syntax/revision';
import { textString } from '../pdf/syntax/values';
import type { MarkBox, Refusal } from '../pdf/types';
import type { Confirmation } from '../pki/types';
import { TEXT } from './text';
import { writePages } from './write-pages';

export interface Person {
  fullName: string;
  nationalId: string;
  confirmedBy?: Confirmation | null;
}

export interface Application {
  agency: { name: string; primaryColor: string; locale: string; timeZone: string };
  procedure: Pick<ProcedureContent, 'name' | 'fields' | 'groups' | 'declaration' | 'template'>;
  /** The file of `procedure.template`. */
  templatePdf?: Uint8Array;
  number: string;
  applicant: Person & { email?: string | null; phone?: string | null };
  /** The applicant's name and ID number by now, where a correction keeps those that were filed. */
  signsAs?: Person;
  /** The others who must sign. */
  signers?: ProcedureSigner[];
  answers: Answers;
  location?: CaseLocation | null;
  attachments: { docKey: string; label: string | null; name: string; sha256: string }[];
  date: Date;
}

export interface WrittenApplication {
  ok: true;
  pdf: Uint8Array;
  /** By role: `APPLICANT_BOX`, `signerBox(key)` and `SEAL_BOX`. */
  boxes: Record<string, MarkBox>;
}

/** A signature box that the application must have. Without a placement it goes on our pages. */
type Seat = Pick<ChosenBox, 'placement'> & { role: string; label: string; signField?: string };
type Frames = Awaited<ReturnType<typeof writePages>>['frames'];

function seatsOf({ agency, procedure: { template }, signers = [] }: Application): Seat[] {
  const text = TEXT[languageOf(agency.locale)];
  return [
    { role: APPLICANT_BOX, label: text.applicantSignature, signField: template?.signField },
    ...signers.map(({ key, label, signField = NO_BOX }) => ({
      role: signerBox(key),
      label,
      signField,
    })),
    { role: SEAL_BOX, label: text.seal, signField: template?.sealField ?? NO_BOX },
  ];
}

/** Every box is made now, since one added later would be a change to what the first signer signed. */
function makeBoxes(
  revision: Revision,
  document: SignableDocument,
  seats: Seat[],
  ours: { pages: Page[]; frames: Frames },
  locked: string[],
): WrittenApplication {
  const frames = [...ours.frames];
  const boxes = seats.map(({ role, label, placement: onForm }) => {
    const frame = onForm ? undefined : frames.shift();
    const page = frame && ours.pages[frame.pageIndex];
    const placement = onForm ?? (page && { page, box: frame.box });
    if (!placement) throw new Error(`No box was drawn for ${role}.`);
    const field = signatureFieldAt(revision, document, placement, label);
    field.set(ROLE_KEY, textString(role)).set('TU', field.get('TU') ?? textString(label));
    // The form's own lock may be on everything, which would shut out those who sign after.
    field.delete('Lock');
    if (role === APPLICANT_BOX && locked.length > 0)
      field.set('Lock', revision.add(lockOn(locked)));
    return [role, markBoxOf({ signField: role, placement, label })];
  });
  return { ok: true, pdf: revision.apply(), boxes: Object.fromEntries(boxes) };
}

async function onTemplate(application: Application, document: SignableDocument) {
  if (document.signatures > 0) return refusal('already_signed');
  const { agency, procedure, applicant, answers, date } = application;
  const fills = procedure.template?.fills.filter(({ signer }) => !signer) ?? [];
  const { fullName, nationalId, email, phone } = applicant;
  const facts = {
    fullName,
    nationalId,
    email,
    phone,
    caseNumber: application.number,
    signingDate: dayIn(agency.timeZone, date),
  };
  const { values, shown } = templateValues(fills, document.boxes, {
    form: procedure,
    answers,
    facts,
    locale: agency.locale,
  });
  const revision = new Revision(document.file, { isFirstSignature: true });
  const { overflows } = fillForm(revision, document, values, { mayOverflow: true });

  // A question left blank is an answer too, which nobody may fill in afterwards.
  const open = new Set(procedure.template?.openBoxes);
  const locked = document.boxes.filter(
    ({ name }) => Object.hasOwn(values, name) && !open.has(name),
  );
  for (const box of locked) makeReadOnly(revision, box);

  const seats = seatsOf(application);
  for (const seat of seats) seat.placement = (await chooseBox(document, seat.signField)).placement;
  const labels = seats.flatMap(({ label, placement }) => (placement ? [] : label));
  const { pdf, frames } = await writePages(application, labels, {
    pages: document.pages.length,
    shown,
    overflows,
  });
  const pages = await appendPagesOf(revision, document.lastPage, pdf);
  if (document.pages.length + pages.length > LIMITS.signedPdfPages)
    return refusal('too_many_pages');
  return makeBoxes(
    revision,
    document,
    seats,
    { pages, frames },
    locked.map(({ name }) => name),
  );
}

async function onOwnPages(application: Application) {
  const seats = seatsOf(application);
  const { pdf, frames } = await writePages(
    application,
    seats.map(({ label }) => label),
  );
  return withSignable(pdf, async (document) =>
    makeBoxes(new Revision(document.file), document, seats, { pages: document.pages, frames }, []),
  );
}

/** The PDF that a citizen signs in the wizard: all that the case will hand to the agency. */
export function writeApplication(application: Application): Promise<WrittenApplication | Refusal> {
  const { templatePdf } = application;
  return templatePdf
    ? withSignable(templatePdf, (document) => onTemplate(application, document))
    : onOwnPages(application).catch(refusalFor);
}
