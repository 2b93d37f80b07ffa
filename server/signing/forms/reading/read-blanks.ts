import type { FormBox } from '../../pdf/boxes';
import type { Page } from '../../pdf/pages';
import type { SignableDocument } from '../../pdf/open-signable';
import {
  ownName,
  readWording,
  saysSomething,
  withoutAsides,
  wordsOfName,
  type Wording,
} from './describe';
import { hasColumns, inReadingOrder, type Placed } from './order';
import { readPrint, type Caption } from './print';
import { findHeadings, isUnderOfficeNote } from './sections';
import { Sheet } from './sheet';
import { BESIDE_SIGNATURE, OFFICE_USE, SIGNATURE } from './words';

/** A box with what the form says about it. */
export interface Blank extends Placed {
  field: FormBox;
  sheet: Sheet;
  caption?: Caption;
  wording: Wording;
  source: 'description' | 'print' | 'name' | 'column' | 'nothing';
  /** A signature field, or a text box that is meant for a signature. */
  isForSignature: boolean;
  isForOffice: boolean;
  section?: string;
}

export function asksForSignature({ sentences }: Wording): boolean {
  const subject = withoutAsides(sentences.findLast((sentence) => SIGNATURE.test(sentence)) ?? '');
  const isFollowed = BESIDE_SIGNATURE.test(withoutAsides(sentences.at(-1) ?? ''));
  return (
    SIGNATURE.test(subject) &&
    subject.length < 100 &&
    !subject.includes('?') &&
    !BESIDE_SIGNATURE.test(subject) &&
    !isFollowed
  );
}

function describe(field: FormBox, caption?: Caption, column?: Caption) {
  const name = wordsOfName(ownName(field.name));
  const isNameAgain =
    !field.description.trim().includes(' ') &&
    ownName(field.name).startsWith(field.description) &&
    /\p{Ll}\p{Lu}|[_\d]|.{16}/u.test(field.description);
  const described = readWording(
    isNameAgain || !saysSomething(field.description) ? '' : field.description,
  );
  // A description copied from another box must not turn a question into a signature box.
  const isDoubtful =
    field.kind === 'text' &&
    asksForSignature(described) &&
    caption &&
    !SIGNATURE.test(`${name} ${caption.text}`) &&
    name.split(' ').length > 3;
  const sources = [
    ['description', isDoubtful ? undefined : described],
    ['print', caption && readWording(caption.text)],
    ['name', saysSomething(name) ? readWording(name) : undefined],
    ['column', column && readWording(column.text)],
  ] as const;
  const [source, wording] =
    sources.find(([, found]) => /\p{L}\P{L}*\p{L}|\p{Lo}/u.test(found?.sentences.join() ?? '')) ??
    [];
  return { source: source ?? 'nothing', wording: wording ?? { sentences: [] } } as const;
}

function blankOf(field: FormBox, sheet: Sheet): Blank {
  const { page, box } = field.widgets
    .filter((widget) => widget.page === sheet.page)
    .reduce((first, next) =>
      next.box[3] > first.box[3] + 3 ||
      (next.box[3] > first.box[3] - 3 && next.box[0] < first.box[0])
        ? next
        : first,
    );
  const expected = field.kind === 'signature' ? SIGNATURE : undefined;
  const caption = field.kind === 'button' ? sheet.questionOf(box) : sheet.captionOf(box, expected);
  const { source, wording } = describe(field, caption, sheet.columnOf(box));
  const isWide = box[2] - box[0] >= 60 && box[3] - box[1] >= 8;
  const name = wordsOfName(ownName(field.name));
  return {
    page,
    box,
    field,
    sheet,
    caption,
    source,
    wording,
    isForSignature:
      field.kind === 'signature' || (field.kind === 'text' && isWide && asksForSignature(wording)),
    isForOffice:
      OFFICE_USE.test(`${field.description} ${name} ${wording.sentences.join(' ')}`) ||
      isUnderOfficeNote(sheet, box),
  };
}

/** The form's boxes in reading order, each once. */
export async function readBlanks({ file, boxes }: SignableDocument): Promise<Blank[]> {
  if (boxes.length === 0) return [];
  const pages = [...new Set(boxes.map(({ widgets }) => widgets[0].page))].sort(
    (a, b) => a.index - b.index,
  );
  const placesOf = (page: Page, areTicks: boolean) =>
    boxes
      .flatMap(({ kind, widgets }) => ((kind === 'button') === areTicks ? widgets : []))
      .flatMap((widget) => (widget.page === page ? [widget.box] : []));
  const print = await readPrint(file, pages, (page) => ({
    ticks: placesOf(page, true),
    others: placesOf(page, false),
  }));
  const sheets = pages.map((page) => new Sheet(page, print.get(page)?.captions ?? [], boxes));

  const names = new Set<string>();
  const blanks = sheets.flatMap((sheet) =>
    boxes
      .filter(
        ({ name, widgets }) =>
          widgets[0].page === sheet.page && !names.has(name) && names.add(name),
      )
      .map((field) => blankOf(field, sheet)),
  );
  const columned = new Set(
    pages.filter((page) =>
      hasColumns(
        page,
        blanks.filter((blank) => blank.page === page),
      ),
    ),
  );
  const headings = findHeadings(sheets, new Set(blanks.map(({ caption }) => caption)));
  let section: string | undefined;
  return inReadingOrder([...headings, ...blanks], columned).flatMap((item) => {
    if ('field' in item)
      return { ...item, section, isForOffice: item.isForOffice || OFFICE_USE.test(section ?? '') };
    section = item.title;
    return [];
  });
}
