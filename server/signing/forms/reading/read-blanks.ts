import type { FormBox } from '../../pdf/boxes';
import type { Page } from '../../pdf/pages';
import type { SignableDocument } from '../../pdf/open-signable';
import {
  leadingUp,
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
import { Sheet, type Setting } from './sheet';
import {
  BESIDE_SIGNATURE,
  OFFICE_USE,
  PARTICULARS,
  REMARK,
  RULING,
  SIGN_HERE,
  SIGNATURE,
} from './words';
import { readXfaDescriptions, xfaPath } from './xfa';

/** A box with what the form says about it. */
export interface Blank extends Placed {
  field: FormBox;
  sheet: Sheet;
  caption?: Caption;
  wording: Wording;
  source: 'description' | 'print' | 'name' | 'nothing';
  /** A signature field, or a text box that is meant for a signature. */
  isForSignature: boolean;
  isForOffice: boolean;
  section?: string;
}

export function asksForSignature(wording: Wording): boolean {
  const sentences = wording.sentences
    .filter((sentence, at) => at === 0 || !REMARK.test(sentence))
    .map(withoutAsides);
  const subject = sentences.findLast((sentence) => SIGNATURE.test(sentence)) ?? '';
  const last = sentences.at(-1) ?? '';
  // "Sign here" may head a whole block, whose boxes then say what they are.
  const isFollowed =
    last !== subject &&
    (BESIDE_SIGNATURE.test(last) ||
      (last.length < 40 && PARTICULARS.test(last)) ||
      SIGN_HERE.test(subject));
  return (
    SIGNATURE.test(subject) &&
    subject.length < 100 &&
    !subject.includes('?') &&
    !BESIDE_SIGNATURE.test(subject) &&
    !isFollowed
  );
}

/** Form editors copy the nearest print into a description, and often get a scrap of it. */
function describedAs({ name, description }: FormBox): Wording {
  const isNameAgain =
    !description.trim().includes(' ') &&
    ownName(name).startsWith(description) &&
    /\p{L}\p{Lu}|[_\d]|.{16}/u.test(description);
  const isScrap = /^[,.;)]|\[ +\]|\([^)]{0,3}$/.test(description.replace(/ ?\[\d+\]$/, ''));
  return readWording(isNameAgain || isScrap || !saysSomething(description) ? '' : description);
}

/** A box in a table is known by its row and its column. */
function printedAs({ own, column }: Setting): Wording {
  const beside = readWording(own?.caption.text ?? '');
  const over = readWording(column?.text ?? '');
  if (!own) return over;
  const wording = own.side === 'inline' ? leadingUp(beside) : beside;
  return column ? { ...wording, detail: over.sentences[0] ?? wording.detail } : wording;
}

function describe(field: FormBox, printed: Wording, isBorrowed = false) {
  const name = wordsOfName(ownName(field.name));
  const described = describedAs(field);
  // A description copied from another box must not turn a question into a signature box.
  const isDoubtful =
    field.kind === 'text' &&
    asksForSignature(described) &&
    printed.sentences.length > 0 &&
    !SIGNATURE.test(`${name} ${printed.sentences}`) &&
    name.split(' ').length > 3;
  const [copied = '', whole = ''] = [described, printed].map(({ sentences }) =>
    sentences
      .join('')
      .replace(/\d+[a-z]?$|\P{L}/gu, '')
      .toLowerCase(),
  );
  const isEnd = /^\p{Ll}/u.test(field.description) || printed.item || printed.detail;
  const isCopied = field.kind === 'text' && !described.item && isEnd && whole.endsWith(copied);
  const sources = [
    ['description', isDoubtful || isCopied ? undefined : described],
    [
      'print',
      isBorrowed && saysSomething(name) && /^\p{Lu}[\p{L} ]+$/u.test(name) ? undefined : printed,
    ],
    ['name', saysSomething(name) ? readWording(name) : undefined],
  ] as const;
  const [source, wording] =
    sources.find(([, found]) => /\p{L}\P{L}*\p{L}|\p{Lo}/u.test(found?.sentences.join() ?? '')) ??
    [];
  return { source: source ?? 'nothing', wording: wording ?? { sentences: [] } } as const;
}

function blankOf(field: FormBox, sheet: Sheet): Blank {
  const [{ page, box } = field.widgets[0]] = inReadingOrder(
    field.widgets.filter((widget) => widget.page === sheet.page),
    new Set(),
  );
  const setting = sheet.settingOf(box);
  const isTick = field.kind === 'button';
  const caption = isTick ? sheet.questionOf(box) : (setting.own?.caption ?? setting.column);
  const { source, wording } = describe(
    field,
    isTick ? readWording(caption?.text ?? '') : printedAs(setting),
    setting.isBorrowed,
  );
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
  const spoken = boxes.every(({ description }) => description)
    ? undefined
    : readXfaDescriptions(file);
  for (const box of boxes) box.description ||= spoken?.get(xfaPath(box.name)) ?? '';
  const firstPageOf = ({ widgets }: FormBox) =>
    widgets.reduce((first, next) => (next.page.index < first.page.index ? next : first)).page;
  const pages = [...new Set(boxes.map(firstPageOf))].sort((a, b) => a.index - b.index);
  const placesOf = (page: Page, areTicks: boolean) =>
    boxes
      .flatMap(({ kind, widgets }) => ((kind === 'button') === areTicks ? widgets : []))
      .flatMap((widget) => (widget.page === page ? [widget.box] : []));
  const print = await readPrint(file, pages, (page) => ({
    ticks: placesOf(page, true),
    others: placesOf(page, false),
  }));
  const sheets = Array.from(print, ([page, printed]) => new Sheet(page, printed, boxes));
  const names = new Set<string>();
  const onSheets = sheets.map((sheet) =>
    boxes
      .filter(
        (box) => firstPageOf(box) === sheet.page && !names.has(box.name) && names.add(box.name),
      )
      .map((field) => blankOf(field, sheet)),
  );
  const blanks = onSheets.flat();
  const columned = new Set(
    sheets.flatMap(({ page, captions }, at) =>
      hasColumns(page, onSheets[at] ?? [], captions) ? page : [],
    ),
  );
  const headings = findHeadings(sheets, new Set(blanks.map(({ caption }) => caption)));
  let section: string | undefined;
  return inReadingOrder([...headings, ...blanks], columned).flatMap((item) => {
    if ('field' in item)
      return {
        ...item,
        section,
        isForOffice:
          item.isForOffice || [OFFICE_USE, RULING].some((words) => words.test(section ?? '')),
      };
    section = item.title;
    return [];
  });
}
