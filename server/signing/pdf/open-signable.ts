import { LIMITS } from '@govproc/core/limits';
import { readFields, type Field } from './fields';
import { readPages, type Page } from './pages';
import { readRestrictions, type Restrictions } from './restrictions';
import { LockedPdf } from './syntax/encryption';
import { NotAPdf, openPdf } from './syntax/open-pdf';
import type { PdfFile } from './syntax/pdf-file';
import { MalformedPdf, Ref } from './syntax/values';
import type { Refusal, RefusalCause } from './types';

export interface SignableDocument {
  file: PdfFile;
  pages: Page[];
  lastPage: Page;
  fields: Field[];
  signatures: number;
  restrictions: Restrictions;
}

const MESSAGES: Record<RefusalCause, string> = {
  not_a_pdf: 'The file is not a PDF.',
  damaged: 'The PDF is damaged or incomplete. Export it again from its source.',
  password_required: 'The PDF needs a password to open. Send a copy without one.',
  permissions_forbid_signing:
    "The PDF's permissions do not allow signing. Send a copy that allows it.",
  certified_no_changes:
    'The PDF is certified or locked against changes, so another signature would invalidate it.',
  dynamic_form:
    'The PDF is a dynamic XFA form, which the signer could not be shown. Print it to an ordinary PDF.',
  too_many_pages: `The PDF has more than ${LIMITS.signedPdfPages} pages.`,
};

export const refusal = (cause: RefusalCause): Refusal => ({
  ok: false,
  cause,
  message: MESSAGES[cause],
});

/** A file that was cut short may open and yet lack pages or its latest changes. */
function isCutShort({ bytes }: PdfFile): boolean {
  const end = Math.max(bytes.lastIndexOf('startxref'), bytes.lastIndexOf('%%EOF'));
  return end < 0 || /\d\s\d+\sobj/.test(bytes.toString('latin1', end, end + 1024));
}

function lacksContent(file: PdfFile, { dict }: Page): boolean {
  const listed = [dict.get('Contents'), ...file.array(dict, 'Contents')];
  return listed.some((part) => {
    // A sound file may point at a deleted object to mean that there is nothing.
    const shouldExist = part instanceof Ref && (file.repaired || file.locations.get(part.number));
    return shouldExist && file.get(part) === null;
  });
}

async function openSignable(pdf: Uint8Array): Promise<SignableDocument | Refusal> {
  const file = await openPdf(pdf);
  const pages = readPages(file, LIMITS.signedPdfPages);
  const lastPage = pages.at(-1);
  if (pages.length > LIMITS.signedPdfPages) return refusal('too_many_pages');
  if (!lastPage || isCutShort(file) || pages.some((page) => lacksContent(file, page))) {
    return refusal('damaged');
  }
  const fields = readFields(file);
  const restrictions = readRestrictions(file, fields);
  if (restrictions.forbidsChanges) return refusal('certified_no_changes');
  if (file.encryption?.allowsSigning === false) return refusal('permissions_forbid_signing');
  if (
    file.get(file.catalog, 'NeedsRendering') === true &&
    file.get(file.catalog, 'AcroForm', 'XFA')
  ) {
    return refusal('dynamic_form');
  }
  const signatures = fields.filter((field) => field.signature).length;
  return { file, pages, lastPage, fields, signatures, restrictions };
}

/** Runs `work` on a PDF that can take a signature, or says why it cannot. */
export async function withSignable<Result>(
  pdf: Uint8Array,
  work: (document: SignableDocument) => Promise<Result>,
): Promise<Result | Refusal> {
  try {
    const opened = await openSignable(pdf);
    return 'file' in opened ? await work(opened) : opened;
  } catch (error) {
    if (error instanceof NotAPdf) return refusal('not_a_pdf');
    if (error instanceof MalformedPdf) return refusal('damaged');
    if (error instanceof LockedPdf) return refusal('password_required');
    throw error;
  }
}
