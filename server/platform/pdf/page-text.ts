import type { PDFiumDocument } from '@hyzyla/pdfium';
import { readCharacters } from './characters';
import { nativeOf, receive, type Native } from './native';
import { orderedText, RIGHT_TO_LEFT } from './right-to-left';

const FIELD = { checkBox: 2, radioButton: 3, comboBox: 4, listBox: 5, text: 6 };
const HIDDEN_FLAGS = 2 | 32;

function readFieldString(native: Native, call: Native['_FPDF_ClosePage'], handles: number[]) {
  const size = call(...handles, 0, 0);
  const text = receive(native, size, (pointer) => call(...handles, pointer, size));
  return text.toString('utf16le').replaceAll('\0', '').trim();
}

function describeField(native: Native, form: number, annotation: number, type: number) {
  const read = (call: Native['_FPDF_ClosePage']) =>
    readFieldString(native, call, [form, annotation]);
  const isButton = type === FIELD.checkBox || type === FIELD.radioButton;
  if (native._FPDFAnnot_GetFlags(annotation) & HIDDEN_FLAGS) return [];
  if (isButton && !native._FPDFAnnot_IsChecked(form, annotation)) return [];
  const value = type === FIELD.checkBox ? '✓' : read(native._FPDFAnnot_GetFormFieldValue);
  const label =
    read(native._FPDFAnnot_GetFormFieldAlternateName) || read(native._FPDFAnnot_GetFormFieldName);
  return value ? [`${label}: ${value}`] : [];
}

/**
 * Lists the filled fields with their labels, and merges the other annotations (stamps, typed
 * notes, signature marks) into the page so that they count as its text.
 */
function takeAnnotations(document: PDFiumDocument, index: number): string[] {
  const native = nativeOf(document);
  const form = document.initializeFormFields();
  const page: number = document.getPage(index)['pageIdx'];
  const fields: string[] = [];
  native._FORM_OnAfterLoadPage(page, form);
  native._FORM_OnBeforeClosePage(page, form);
  for (let place = native._FPDFPage_GetAnnotCount(page) - 1; place >= 0; place--) {
    const annotation = native._FPDFPage_GetAnnot(page, place);
    const type = native._FPDFAnnot_GetFormFieldType(form, annotation);
    const isField = Object.values(FIELD).includes(type);
    if (isField) fields.unshift(...describeField(native, form, annotation, type));
    native._FPDFPage_CloseAnnot(annotation);
    if (isField) native._FPDFPage_RemoveAnnot(page, place);
  }
  native._FPDFPage_Flatten(page, 0);
  native._FPDF_ClosePage(page);
  return fields;
}

/** Joins the lines that were broken only because the paper ended, so that the text can reflow. */
export function joinLines(text: string): string[] {
  // PDFium marks a hyphen that split a word with one of these two characters.
  const lines = text.replace(/[\u0002\ufffe]/g, '').split(/[\r\n]+/);
  const longest = lines.reduce((most, line) => Math.max(most, line.length), 60);
  const paragraphs: string[] = [];
  let previous = '';
  for (const line of lines.map((raw) => raw.trim()).filter(Boolean)) {
    const unfinished = previous.split(' ').length >= 6 && !/[.:!?]$/.test(previous);
    const startsItem = /^([•·▪◦*–-]|\(?\w{1,2}[.)])\s/.test(line);
    const carriesOn = /^\p{Ll}+[\s,.;]/u.test(line) || previous.length >= longest * 0.85;
    paragraphs.push(unfinished && carriesOn && !startsItem ? `${paragraphs.pop()} ${line}` : line);
    previous = line;
  }
  return paragraphs;
}

/** A page's paragraphs, then its filled fields. It alters the open document: draw nothing after. */
export function readPageText(document: PDFiumDocument, index: number): string[] {
  const fields = takeAnnotations(document, index);
  const native = nativeOf(document);
  const page = document.getPage(index);
  try {
    const text = page.getText();
    const ordered = RIGHT_TO_LEFT.test(text)
      ? orderedText(readCharacters(document, index), page.getOriginalSize().originalWidth)
      : text;
    return [...joinLines(ordered), ...fields];
  } finally {
    native._FPDF_ClosePage(page['pageIdx']);
  }
}
