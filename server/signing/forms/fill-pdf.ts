import { languageOf } from '@govproc/core/language';
import { createDocument, finishDocument } from '../../platform/pdf/document';
import { PAPER, writeContinuations } from '../application/stationery';
import { TEXT } from '../application/text';
import { appendPagesOf } from '../pdf/add-pages';
import { fillForm } from '../pdf/fill/fill-form';
import { withSignable } from '../pdf/open-signable';
import { Revision } from '../pdf/syntax/revision';
import type { FillRequest, Refusal } from '../pdf/types';
import { inputsOf } from './inputs';
import { readBlanks } from './reading/read-blanks';
import { templateValues } from './template-values';

/** Fills a PDF that is to be signed, with the agency's values or the citizen's answers. */
export function fillPdf(request: FillRequest): Promise<{ ok: true; pdf: Uint8Array } | Refusal> {
  const { pdf, locale, answers, signField } = request;
  return withSignable(pdf, async (document) => {
    const { file, boxes, signatures, lastPage } = document;
    const asked = answers ? inputsOf(document, await readBlanks(document), locale, signField) : [];
    const form = { fields: asked.map(({ field }) => field) };
    const { values } = templateValues(
      asked.flatMap(({ fills }) => fills),
      boxes,
      { form, answers: answers ?? {}, locale },
    );

    const revision = new Revision(file, { isFirstSignature: signatures === 0 });
    const mayOverflow = signatures === 0 && file.encryption?.allowsNewPages !== false;
    const { filled, overflows } = fillForm(
      revision,
      document,
      { ...values, ...request.values },
      { mayOverflow },
    );
    if (filled.size === 0) return { ok: true as const, pdf };
    if (overflows.length > 0) {
      const text = TEXT[languageOf(locale)];
      const doc = createDocument({ title: text.continued, language: locale, paper: PAPER });
      writeContinuations(
        doc,
        text,
        overflows,
        (name) =>
          asked.find(({ blanks }) => blanks.some(({ field }) => field.name === name))?.field.label,
      );
      await appendPagesOf(revision, lastPage, await finishDocument(doc));
    }
    return { ok: true as const, pdf: revision.apply() };
  });
}
