import { LIMITS } from '@govproc/core/limits';
import { readBoxes, type FormBox } from './boxes';
import { withRegularFields } from './field-tree';
import { readFields, type Field } from './fields';
import { readPages, type Page } from './pages';
import { refusal, refusalFor } from './refusals';
import { readRestrictions, type Restrictions } from './restrictions';
import { isCutShort, openPdf } from './syntax/open-pdf';
import type { PdfFile } from './syntax/pdf-file';
import { Ref } from './syntax/values';
import type { Refusal } from './types';

export interface SignableDocument {
  file: PdfFile;
  pages: Page[];
  lastPage: Page;
  fields: Field[];
  boxes: FormBox[];
  signatures: number;
  restrictions: Restrictions;
}

function lacksContent(file: PdfFile, { dict }: Page): boolean {
  const listed = [dict.get('Contents'), ...file.array(dict, 'Contents')];
  return listed.some((part) => {
    // A sound file may point at a deleted object to mean that there is nothing.
    const shouldExist = part instanceof Ref && (file.repaired || file.locations.get(part.number));
    return shouldExist && file.get(part) === null;
  });
}

async function openSignable(
  pdf: Uint8Array,
  isMended = false,
): Promise<SignableDocument | Refusal> {
  const file = await openPdf(pdf);
  const pages = readPages(file, LIMITS.signedPdfPages);
  const lastPage = pages.at(-1);
  if (pages.length > LIMITS.signedPdfPages) return refusal('too_many_pages');
  if (!lastPage || isCutShort(file.bytes) || pages.some((page) => lacksContent(file, page))) {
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
  const mended = signatures === 0 && !isMended && withRegularFields(file, pages, fields);
  if (mended) return openSignable(mended, true);
  const boxes = readBoxes(file, pages, fields);
  // The verifier has to read all this again, and what signing adds.
  if (file.budget.isHalfSpent) return refusal('too_complex');
  return { file, pages, lastPage, fields, boxes, signatures, restrictions };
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
    return refusalFor(error);
  }
}
