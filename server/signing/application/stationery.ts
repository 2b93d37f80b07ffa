import { drawRule, INK, keepRoom, writeText, type Document } from '../../platform/pdf/document';

const FIELD = { width: 300, height: 84, inset: 3 };

export const NOTE = { size: 10.5, color: INK.muted };
/** Larger than print needs, since most people read it on a phone. */
export const BODY = { size: 13 };

export function writeLetterhead(
  doc: Document,
  agency: { name: string; primaryColor: string },
  title: string,
): void {
  doc.rect(0, 0, doc.page.width, 12).fill(agency.primaryColor);
  writeText(doc, agency.name, { ...BODY, weight: 'bold', color: INK.muted });
  writeText(doc, title, { size: 22, weight: 'bold' });
}

/** `room` is what must still fit under the heading, so that it never ends a page. */
export function writeHeading(doc: Document, title: string, room = 40): void {
  doc.y += 14;
  keepRoom(doc, 32 + room);
  writeText(doc, title, { size: 14, weight: 'bold' });
  drawRule(doc, 4);
}

/** Ends with an empty signature field, which is where the mark will go. */
export function writeSignatureSection(doc: Document, title: string, note: string): void {
  writeHeading(doc, title, FIELD.height + 44);
  writeText(doc, note, NOTE);
  const left = doc.x + FIELD.inset;
  const top = doc.page.height - doc.y - 10;
  doc
    .roundedRect(
      doc.x,
      doc.y + 10 - FIELD.inset,
      FIELD.width + 2 * FIELD.inset,
      FIELD.height + 2 * FIELD.inset,
      6,
    )
    .dash(3, { space: 3 })
    .stroke(INK.rule)
    .undash();
  const field = doc.ref({
    Type: 'Annot',
    Subtype: 'Widget',
    FT: 'Sig',
    // pdfkit writes a String object as a PDF string, and a plain one as a name.
    T: new String('Applicant'),
    F: 4,
    P: doc.page.dictionary,
    Rect: [left, top - FIELD.height, left + FIELD.width, top],
  });
  field.end(undefined);
  doc.page.annotations.push(field);
  // pdfkit's own forms have no signature fields and embed a whole font, so they are left out.
  Object.assign(doc, { endAcroForm() {} });
  const { _root: catalog } = doc as unknown as { _root: { data: Record<string, unknown> } };
  catalog.data.AcroForm = { Fields: [field] };
}
