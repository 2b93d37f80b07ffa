import type { FormBox } from '../pdf/boxes';
import { heightOf, intersect, rounded, widthOf, type Box } from '../pdf/geometry';
import type { SignableDocument } from '../pdf/open-signable';
import { viewBox, type Page } from '../pdf/pages';
import { Refused } from '../pdf/refusals';
import { APPLICANT_BOX, NO_BOX } from '../pdf/roles';
import { takesNewMarks, type Placement } from '../pdf/signature-field';
import type { MarkBox } from '../pdf/types';
import { findPrintedLine } from './printed-line';
import { readBlanks, type Blank } from './reading/read-blanks';
import { labelOfBox, seemsAnothers } from './signature-boxes';

/** With no placement, the mark goes in blank space. */
export interface ChosenBox {
  signField: string;
  placement?: Placement & { box: Box };
  label?: string;
}

const PLACE = /^at:(\d+),([\d.]+),([\d.]+),([\d.]+),([\d.]+)$/;
const SMALLEST = { width: 24, height: 8 };

const placeName = (page: Page, box: Box) =>
  `at:${[page.index + 1, box[0], page.height - box[3], widthOf(box), heightOf(box)].map(rounded).join(',')}`;

const isSignedOver = ({ boxes }: SignableDocument, { widgets: [{ page, box }] }: FormBox) =>
  boxes.some(
    ({ field, widgets: [other] }) =>
      field.signature &&
      other.page === page &&
      other.box.every((side, at) => Math.abs(side - (box[at] ?? 0)) < 1),
  );

function isFree(document: SignableDocument, box: FormBox): boolean {
  if (box.kind === 'signature')
    return !box.field.signature && !document.restrictions.locks(box.name);
  return (
    box.kind === 'text' &&
    box.values.length === 0 &&
    takesNewMarks(document) &&
    !isSignedOver(document, box)
  );
}

export const signatureBlanks = (document: SignableDocument, blanks: Blank[]) =>
  blanks.filter(({ isForSignature, field }) => isForSignature && isFree(document, field));

const listed = (blanks: Blank[]) =>
  blanks
    .map((blank) => `"${blank.field.name}" (${labelOfBox(blank)}, page ${blank.page.index + 1})`)
    .join('; ');

const inBox = (over: FormBox, signField = over.name): ChosenBox => {
  const [{ page, box }] = over.widgets;
  return { signField, placement: { page, box, over } };
};

function atPlace(document: SignableDocument, signField: string, numbers: number[]): ChosenBox {
  const [number = 0, left = 0, top = 0, width = 0, height = 0] = numbers;
  const page = document.pages[number - 1];
  const box: Box | undefined = page && [
    left,
    page.height - top - height,
    left + width,
    page.height - top,
  ];
  const shown = page && box && intersect(box, viewBox(page));
  const fits =
    shown &&
    widthOf(shown) >= Math.max(width - 1, SMALLEST.width) &&
    heightOf(shown) >= Math.max(height - 1, SMALLEST.height);
  if (!page || !box || !fits) {
    const message = `"${signField}" is not a place on a page of at least ${SMALLEST.width} by ${SMALLEST.height} points.`;
    throw new Refused('unknown_box', message);
  }
  if (takesNewMarks(document)) return { signField, placement: { page, box } };
  throw new Refused(
    'locked_field',
    'The PDF is certified or locked, so it takes a mark only in a signature box of its own.',
  );
}

async function named(document: SignableDocument, signField: string): Promise<ChosenBox> {
  const place = PLACE.exec(signField);
  if (place) return atPlace(document, signField, place.slice(1).map(Number));
  const matching = document.boxes.filter(
    ({ name, role }) => name === signField || role === signField,
  );
  const box = matching.find((candidate) => isFree(document, candidate));
  if (box) return inBox(box, signField);
  if (signField === NO_BOX) return { signField };
  const free = signatureBlanks(document, await readBlanks(document));
  const problem =
    matching.length > 0
      ? `The box "${signField}" cannot take a mark: it is filled, locked or of another kind.`
      : `The PDF shows no box "${signField}".`;
  const choices =
    free.length > 0
      ? `Its empty signature boxes are: ${listed(free)}.`
      : 'It has no empty signature box.';
  throw new Refused('unknown_box', `${problem} ${choices} "${NO_BOX}" uses blank space.`);
}

/** Where a mark goes: in the named box, or else in the only one, or on the printed line. */
export async function chooseBox(
  document: SignableDocument,
  signField?: string,
  blanks?: Blank[],
): Promise<ChosenBox> {
  if (signField !== undefined) return named(document, signField);
  const own = document.boxes.find((box) => box.role === APPLICANT_BOX && isFree(document, box));
  if (own) return inBox(own, APPLICANT_BOX);

  // The boxes that an application keeps for others are not on offer.
  const free = signatureBlanks(document, blanks ?? (await readBlanks(document))).filter(
    ({ field }) => !field.role,
  );
  const [only] = free;
  if (only && (free.length > 1 || seemsAnothers(only))) {
    const problem =
      free.length > 1
        ? 'The PDF has several signature boxes'
        : 'The only signature box of the PDF seems to be someone else’s';
    throw new Refused(
      'several_boxes',
      `${problem}: ${listed(free)}. Name the one to sign, or "${NO_BOX}" for blank space.`,
    );
  }
  if (only) return inBox(only.field);
  const line = takesNewMarks(document) ? await findPrintedLine(document) : undefined;
  return line
    ? { signField: placeName(line.page, line.box), placement: line, label: line.label }
    : { signField: NO_BOX };
}

export function markBoxOf({ signField, placement, label }: ChosenBox): MarkBox {
  if (!placement) return { signField, label: null, page: null, rect: null };
  const { page, box } = placement;
  const rect = {
    left: rounded(box[0] / page.width),
    top: rounded(1 - box[3] / page.height),
    width: rounded(widthOf(box) / page.width),
    height: rounded(heightOf(box) / page.height),
  };
  return { signField, label: label ?? null, page: page.index + 1, rect };
}
