import { heightOf, widthOf, type Box } from '../../pdf/geometry';
import { aboveOf, belowOf, leftOf, offsetOf, rightOf } from './neighbours';
import { onOneRow, overlap, standsOut, type Caption, type Print } from './print';

/** A box to write in, with the words of its name and description. */
export interface Slot {
  box: Box;
  words: Set<string>;
}

export interface Match {
  caption: Caption;
  /** `inline` is a sentence that runs up to the box; `left` stands apart at the head of its row. */
  side: 'left' | 'inline' | 'above' | 'below' | 'right';
}

type Candidate = Match & { slot: Slot; cost: number; isNote: boolean };

/** In points: how far from a box its caption may be. */
const REACH = { inline: 14, beside: 40, above: 18, below: 10, right: 12 };
/** A caption that costs more than this is likelier to be about something else. */
const MAX_COST = 24;
const ASIDE = /^\(.*\)\.?$/;

/** The starts of a text's words, by which a field's name is compared with a caption. */
export const stemsOf = (text: string) =>
  new Set(text.toLowerCase().match(/(?<!\p{L})(?!the|and|you|for|del)\p{L}{3,4}/gu));

function candidatesOf(slot: Slot, captions: Caption[], walls: Box[], print: Print): Candidate[] {
  const { box } = slot;
  const found: Candidate[] = [];
  const add = (caption: Caption, side: Match['side'], cost: number, isNote = false) => {
    const isNamed =
      caption.text.length < 90 && [...stemsOf(caption.text)].some((stem) => slot.words.has(stem));
    const isApart =
      side === 'above' && (caption.box[1] - box[3] > 6 || caption.box[0] < box[0] - 30);
    const isTitle = (isApart || side === 'below') && standsOut(caption, print);
    found.push({ slot, caption, side, isNote, cost: cost - (isNamed ? 4 : 0) + (isTitle ? 8 : 0) });
  };

  const left = leftOf(box, captions, Infinity, walls);
  if (left) {
    const { caption, distance } = left;
    const leads = (place: Box) =>
      onOneRow(place, box) && place[0] > caption.lastLine[2] - 4 && place[0] < box[0] - 8;
    const isLed = [...print.rules, ...print.signs.map((sign) => sign.box)].some(leads);
    const isInline = distance < REACH.inline && !isLed;
    const isLabel =
      caption.text.endsWith(':') || (/^\P{Ll}/u.test(caption.text) && caption.text.length < 30);
    const isProse = caption.text.length > 90 && !isInline;
    const cost = isLed
      ? 3
      : isProse
        ? 16
        : distance < REACH.beside
          ? 3 + distance / 6
          : 12 + distance / 50;
    add(
      caption,
      isInline ? 'inline' : 'left',
      cost + (isInline && !isLabel ? 4 : 0) - (caption.text.endsWith(':') ? 3 : 0),
    );
  }
  const above = aboveOf(box, captions, REACH.above, walls);
  if (above) {
    const { caption, distance } = above;
    const isProse = caption.text.length > 90 && !/[:?]$/.test(caption.text);
    const overhang = Math.max(0, widthOf(caption.box) - widthOf(box));
    const offset = Math.min(5, offsetOf(box, caption.box) / 8) + Math.min(5, overhang / 20);
    add(caption, 'above', 2 + distance * 0.6 + offset + (isProse ? 5 : 0));
  }
  const below = belowOf(box, captions, REACH.below);
  // What follows the last of several lines, or of a table's rows, is not about them.
  const isStacked = walls.some(
    (wall) => Math.abs(wall[1] - box[3]) < 4 && overlap(wall, box) > widthOf(box) * 0.9,
  );
  if (below && (!isStacked || ASIDE.test(below.caption.text))) {
    const { caption, distance } = below;
    const isSmall = left && heightOf(caption.firstLine) < heightOf(left.caption.lastLine) * 0.9;
    const isNote = ASIDE.test(caption.text) || (isSmall && left.distance < REACH.inline);
    add(
      caption,
      'below',
      distance * 0.6 + Math.min(3, offsetOf(box, caption.box) / 12) + (isNote ? 1 : 4),
      isNote,
    );
  }
  const right = rightOf(box, captions, REACH.right, walls)?.caption;
  if (right && right.text.length < 40 && /^[\p{Lu}(]/u.test(right.text))
    add(right, 'right', ASIDE.test(right.text) ? 6 : 16);
  return found.filter(({ cost }) => cost <= MAX_COST);
}

/** The best-placed pairs go first. A caption serves one box, or several that it stands over. */
function assign(candidates: Candidate[]): Map<Slot, Candidate> {
  const matches = new Map<Slot, Candidate>();
  const owners = new Map<Caption, Candidate>();
  for (const candidate of candidates.toSorted((a, b) => a.cost - b.cost)) {
    const { slot, caption, side } = candidate;
    const owner = owners.get(caption);
    const isShared = owner?.side === side && onOneRow(owner.slot.box, slot.box);
    if (matches.has(slot) || (owner && !isShared)) continue;
    matches.set(slot, candidate);
    owners.set(caption, candidate);
  }
  return matches;
}

/**
 * Each box's caption. Between two rows of boxes a caption could be either's, so the page is read
 * with captions over their boxes and then under them, and the reading that fits better is kept.
 */
export function matchCaptions(slots: Slot[], captions: Caption[], print: Print): Map<Slot, Match> {
  const walls = slots.map(({ box }) => box);
  const candidates = slots.flatMap((slot) => candidatesOf(slot, captions, walls, print));
  const [over, under] = (['below', 'above'] as const).map((unusual) => {
    const matches = assign(
      candidates.map((one) => ({
        ...one,
        cost: one.cost + (one.side === unusual && !one.isNote ? 6 : 0),
      })),
    );
    const fit = [...matches.values()].reduce((sum, { cost }) => sum + MAX_COST - cost, 0);
    return { matches, fit };
  });
  return (over && under && under.fit > over.fit ? under : over)?.matches ?? new Map();
}
