import { withDocument } from '../../platform/pdf/pdfium';
import { chooseBox, markBoxOf } from '../forms/choose-box';
import { inputsOf } from '../forms/inputs';
import { readBlanks } from '../forms/reading/read-blanks';
import { labelOfBox } from '../forms/signature-boxes';
import { checkWouldVerify } from './check-verifies';
import { withSignable } from './open-signable';
import { refusal } from './refusals';
import type { InspectRequest, Refusal, Signable } from './types';

/** Whether a PDF can be shown to a signer and signed, and if so where, and what is left to fill. */
export function inspectPdf(request: InspectRequest): Promise<Signable | Refusal> {
  const { pdf, signField, locale, roots } = request;
  return withSignable<Signable | Refusal>(pdf, async (document) => {
    const { pages, signatures } = document;
    // The signer reads what the renderer draws, so it has to find the pages that get signed.
    const shown = await withDocument(pdf, (opened) => opened.getPageCount()).catch(() => 0);
    if (shown !== pages.length) return refusal('damaged');
    await checkWouldVerify(document, roots);

    const blanks = await readBlanks(document);
    const chosen = await chooseBox(document, signField, blanks);
    const blank = blanks.find(({ field }) => field === chosen.placement?.over);
    return {
      ok: true,
      pages: shown,
      signatures,
      box: markBoxOf({ label: blank && labelOfBox(blank), ...chosen }),
      inputs: inputsOf(document, blanks, locale, chosen.signField).map(({ field }) => field),
    };
  });
}
