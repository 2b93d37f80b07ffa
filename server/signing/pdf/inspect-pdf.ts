import { withDocument } from '../../platform/pdf/pdfium';
import { refusal, withSignable } from './open-signable';
import type { Refusal, Signable } from './types';

/** Whether a PDF can be shown to a signer and signed, and if not, why. */
export function inspectPdf(pdf: Uint8Array): Promise<Signable | Refusal> {
  return withSignable<Signable | Refusal>(pdf, async ({ pages, signatures }) => {
    // The signer reads what the renderer draws, so it has to find the pages that get signed.
    const shown = await withDocument(pdf, (document) => document.getPageCount()).catch(() => 0);
    return shown === pages.length ? { ok: true, pages: shown, signatures } : refusal('damaged');
  });
}
