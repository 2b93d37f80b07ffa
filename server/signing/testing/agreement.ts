import { createDocument, finishDocument, writeText } from '../../platform/pdf/document';

const CLAUSE =
  'The holder keeps the stall and the pavement around it clean, shows this licence on request, and removes all goods by nightfall. ';

/** A text document whose page N starts with "Clause N". */
export function agreementPdf(pages = 1) {
  const doc = createDocument({ title: 'Agreement', language: 'en' });
  for (let page = 1; page <= pages; page++) {
    if (page > 1) doc.addPage();
    writeText(doc, `Clause ${page}`, { size: 20, weight: 'bold' });
    writeText(doc, CLAUSE.repeat(12));
  }
  return finishDocument(doc);
}
