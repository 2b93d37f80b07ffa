import { heightOf, intersect, isEmpty, widthOf, type Box } from '../pdf/geometry';
import { pageInk } from '../pdf/mark/page-ink';
import type { SignableDocument } from '../pdf/open-signable';
import { annotationBox, type Page } from '../pdf/pages';
import { readWording } from './reading/describe';
import { onOneRow, readPrint, type Caption } from './reading/print';
import { asksForSignature } from './reading/read-blanks';
import { SIGN_HERE } from './reading/words';
import { namesAnother, signatureLabel } from './signature-boxes';

/** A signature line comes at the end, but instructions may follow it. */
const PAGES_READ = 12;
/** In points. */
const MARK = { width: 240, height: 48, leastWidth: 70, leastHeight: 10 };
const MAX_CAPTION_WORDS = 14;

/** The blank space over a line, from `from` rightwards. */
function roomOver(line: Box, from: number, taken: Box[]): Box | undefined {
  const bottom = line[3] + 1;
  const room: Box = [from, bottom, Math.min(line[2], from + MARK.width), bottom + MARK.height];
  const inTheWay = taken.filter((box) => !isEmpty(intersect(box, room)));
  for (const box of inTheWay)
    if (box[1] < bottom + MARK.leastHeight) room[2] = Math.min(room[2], box[0] - 2);
  for (const box of inTheWay) if (box[0] < room[2]) room[3] = Math.min(room[3], box[1] - 1);
  return widthOf(room) >= MARK.leastWidth && heightOf(room) >= MARK.leastHeight ? room : undefined;
}

/** The line may follow its caption, lie over it, or close the cell that the caption heads. */
function roomAt({ box, lastLine }: Caption, lines: Box[], taken: Box[]): Box | undefined {
  const spans = (line: Box) => line[0] < box[0] + widthOf(box) / 2 && line[2] > box[0] + 20;
  const starts = (line: Box) => (box[0] - line[0] > MARK.width / 2 ? box[0] : line[0] + 2);
  const after = lines.filter(
    (line) =>
      Math.abs(line[1] - lastLine[1]) < 5 &&
      line[2] > box[2] &&
      line[0] < box[2] + 60 &&
      line[0] > box[2] - 4,
  );
  const over = lines.filter((line) => spans(line) && line[1] > box[3] - 3 && line[1] < box[3] + 14);
  const under = lines.filter(
    (line) => spans(line) && line[3] < box[1] && line[3] > box[1] - MARK.height,
  );
  // The line over a caption that heads a cell is the foot of the cell above.
  const isWall = (ink: Box) =>
    widthOf(ink) < 3 && onOneRow(ink, box) && ink[2] <= box[0] && ink[0] > box[0] - 10;
  const candidates = [
    ...after.map((line) => roomOver(line, Math.max(line[0], box[2]) + 2, taken)),
    ...(taken.some(isWall) ? [] : over).map((line) => roomOver(line, starts(line), taken)),
    ...under.map((line) => roomOver(line, Math.max(box[0], line[0] + 2), taken)),
  ];
  return candidates.find(Boolean);
}

/** The room over the printed signature line, if there is exactly one that is not someone else's. */
export async function findPrintedLine({ file, pages }: SignableDocument) {
  const found: { page: Page; box: Box; label: string }[] = [];
  const toldToSign = new Set<Page>();
  for (const [page, { captions, rules }] of await readPrint(file, pages.slice(-PAGES_READ))) {
    const own = captions.filter(
      ({ text }) =>
        text.replace(/\(.*\)/, '').split(' ').length <= MAX_CAPTION_WORDS &&
        asksForSignature(readWording(text)) &&
        !namesAnother(text),
    );
    if (own.length === 0) continue;
    if (own.some(({ text }) => SIGN_HERE.test(text))) toldToSign.add(page);
    const ink = await pageInk(file, page);
    // Typed dots make no unbroken run of ink. They sit on the lowest quarter of their line of type.
    const typed = rules.map((rule): Box => [
      rule[0],
      rule[1],
      rule[2],
      rule[1] + heightOf(rule) * 0.35,
    ]);
    const lines = [...ink, ...typed].filter((run) => widthOf(run) >= MARK.leastWidth);
    const taken = [
      ...ink,
      ...file.array(page.dict, 'Annots').map((entry) => annotationBox(file, page, entry)),
    ];
    for (const caption of own) {
      const box = roomAt(caption, lines, taken);
      if (box) found.push({ page, box, label: signatureLabel(readWording(caption.text)) });
    }
  }
  // Another page that says "Sign here" has a place of its own, although no line was found there.
  const isClear = found.length === 1 && [...toldToSign].every((page) => page === found[0]?.page);
  return isClear ? found[0] : undefined;
}
