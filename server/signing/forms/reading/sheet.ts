import type { FormBox, Widget } from '../../pdf/boxes';
import { widthOf, type Box } from '../../pdf/geometry';
import type { Page } from '../../pdf/pages';
import { ownName, wordsOfName } from './describe';
import { matchCaptions, stemsOf, type Match, type Slot } from './match-captions';
import { aboveOf, leftOf, nearest, rightOf } from './neighbours';
import { middleOf, onOneRow, overlap, type Caption, type Print } from './print';
import { YES } from './words';

/** What is printed about a box to write in. */
export interface Setting {
  /** The words beside it, or at the head of its row. */
  own?: Match;
  /** The head of its column, in a table or over several lines to write on. */
  column?: Caption;
  /** Its place in that column, from 1. */
  depth: number;
  isInTable: boolean;
  /** Nothing is printed for it but the caption of the box before. */
  isBorrowed?: true;
}

/** In points. */
const REACH = { option: 40, question: 110, column: 45, rows: 60 };
const WIDE = 200;
const FOOTER = 30;

const isWordy = ({ text }: Caption) =>
  /\p{L}\.?\p{L}|\p{Lo}/u.test(text) && !/^\(?\d+ ?\(?\p{L}{1,2}[.)]*$/u.test(text);
const asks = ({ text }: Caption) => /[?:]|^\d{1,2}\.?\w{0,2}\.?\s/.test(text);

/** One page of a form: which printed words belong to which box. */
export class Sheet {
  readonly captions: Caption[];
  private readonly places: Box[];
  private readonly slots = new Map<Box, Slot>();
  /** The words beside tick boxes, which are no other box's caption. */
  private readonly options = new Map<Widget, Caption>();
  private readonly free: Caption[];
  private readonly matches: Map<Slot, Match>;
  private readonly sides: Map<Caption, Match['side']>;
  private readonly settings = new Map<Box, Setting>();

  constructor(
    readonly page: Page,
    readonly print: Print,
    boxes: FormBox[],
  ) {
    this.captions = print.captions;
    const ticks: Widget[] = [];
    for (const { kind, name, description, widgets } of boxes) {
      const said = `${wordsOfName(ownName(name))} ${description.slice(-60)}`;
      const words = stemsOf(kind === 'signature' ? `${said} signature firma` : said);
      for (const widget of widgets.filter((one) => one.page === page))
        if (kind === 'button') ticks.push(widget);
        else this.slots.set(widget.box, { box: widget.box, words });
    }
    this.places = [...this.slots.keys(), ...ticks.map(({ box }) => box)];
    this.matchOptions(ticks.sort((a, b) => b.box[3] - a.box[3]));
    const taken = new Set(this.options.values());
    const wordy = this.captions.filter(isWordy);
    // An option may also introduce a box on its row, as "Other:" does, or the lines under it.
    const leadsToBox = ({ lastLine: line }: Caption) =>
      [...this.slots.keys()].some((box) =>
        onOneRow(box, line)
          ? box[0] > line[2] - 8
          : widthOf(line) > WIDE && overlap(box, line) > WIDE && Math.abs(line[1] - box[3]) < 10,
      );
    const usable = wordy.filter(
      (caption) => caption.box[3] > FOOTER && (!taken.has(caption) || leadsToBox(caption)),
    );
    this.matches = matchCaptions([...this.slots.values()], usable, print);
    this.sides = new Map(Array.from(this.matches.values(), ({ caption, side }) => [caption, side]));
    this.free = wordy.filter((caption) => !taken.has(caption));
    const fromTop = [...this.slots.keys()].sort((a, b) => b[3] - a[3]);
    for (const box of fromTop) this.settings.set(box, this.readSetting(box));
  }

  optionOf = (widget: Widget) => this.options.get(widget);

  settingOf = (box: Box): Setting => this.settings.get(box) ?? { depth: 1, isInTable: false };

  /** The question that a tick box answers. */
  questionOf(box: Box): Caption | undefined {
    const left = leftOf(box, this.free, Infinity, [...this.slots.keys()]);
    const unused = this.free.filter((caption) => !this.sides.has(caption) || asks(caption));
    const above = nearest(unused, REACH.question, (caption) => {
      const rise = caption.box[1] - middleOf(box);
      const offside = Math.max(0, -overlap(caption.box, box));
      return (
        rise > 0 &&
        rise < REACH.question &&
        !this.isAnswered(caption, box) &&
        caption.box[0] < box[2] + 20 &&
        (asks(caption) || (rise < 30 && !this.hasBoxBeside(caption.lastLine))) &&
        rise + offside / 3 + (asks(caption) ? 0 : 25)
      );
    });
    const isRightOver =
      above &&
      above.distance < 16 &&
      asks(above.caption) &&
      Math.abs(above.caption.box[0] - box[0]) < 16;
    const isNearer =
      left &&
      !isRightOver &&
      (!above || left.distance < 6 * above.distance || asks(left.caption) || !asks(above.caption));
    return (isNearer ? left : above)?.caption;
  }

  /** What is printed between two boxes of a row. */
  textBetween = (a: Box, b: Box) =>
    this.captions
      .filter(({ box }) => onOneRow(box, a) && box[0] > a[2] - 4 && box[2] < b[0] + 4)
      .map(({ text }) => text)
      .join(' ');

  hasBoxBeside = (box: Box) => this.places.some((place) => onOneRow(place, box));

  /** Whether a question has its own Yes on its row, and this box is not under that. */
  private isAnswered({ lastLine: line }: Caption, box: Box): boolean {
    return [...this.options].some(
      ([{ box: tick }, { text }]) =>
        YES.test(text) && onOneRow(tick, line) && tick[0] > line[2] && tick[0] > box[2],
    );
  }

  /** A row's captions all stand on one side of its tick boxes: the side where none is missing. */
  private matchOptions(ticks: Widget[]) {
    const captions = this.captions.filter(({ text }) => !/^\(?\w{1,2}[.)]$/.test(text));
    const beside = new Map(
      ticks.map((tick) => [
        tick,
        [rightOf, leftOf].map((side) => side(tick.box, captions, REACH.option, this.places)),
      ]),
    );
    const heads = new Map<Widget, Caption>();
    for (const [tick, [right, left] = []] of beside) {
      const row = ticks
        .filter(({ box }) => onOneRow(box, tick.box))
        .map((other) => beside.get(other));
      const cost = (side: 0 | 1) =>
        row.reduce((sum, found) => sum + (found?.[side]?.distance ?? 2 * REACH.option), 0);
      const found = cost(1) + 4 * row.length < cost(0) ? left : right;
      const over = aboveOf(tick.box, captions, 14, this.places);
      const isOwn = over && widthOf(over.caption.box) < 80;
      const isShared = ticks.some(
        ({ box }) =>
          box !== tick.box && onOneRow(box, tick.box) && over && overlap(box, over.caption.box) > 0,
      );
      const caption = (found ?? (isOwn && !isShared ? over : undefined))?.caption;
      // The tick boxes of a table have only the head of their column.
      const isUnder = ({ box }: Widget) => overlap(box, tick.box) > 4 && box[1] - tick.box[3] < 20;
      const [, column] = (!caption && [...heads].findLast(([other]) => isUnder(other))) || [];
      const words = caption ?? column;
      if (words) this.options.set(tick, words);
      if (words && !found) heads.set(tick, words);
    }
  }

  private matchOf(box?: Box) {
    const slot = box && this.slots.get(box);
    return slot && this.matches.get(slot);
  }

  /** The box right over this one in its column, if no words stand between them. */
  private upperOf(box: Box): Box | undefined {
    const [upper] = [...this.settings.keys()]
      .filter((other) => other[1] > middleOf(box) && overlap(other, box) > widthOf(box) * 0.6)
      .sort((a, b) => a[1] - b[1]);
    if (!upper || upper[1] - box[3] > REACH.rows) return undefined;
    const isBetween = ({ box: words }: Caption) =>
      overlap(words, box) > Math.min(widthOf(box), widthOf(words)) / 2 &&
      middleOf(words) < upper[1] &&
      middleOf(words) > box[3];
    const isAlike = overlap(upper, box) > widthOf(upper) * 0.6 || widthOf(box) > WIDE;
    return isAlike && !this.free.some(isBetween) ? upper : undefined;
  }

  /** The words that head a column, which are not much wider and introduce no other box. */
  private headOver(box: Box): Caption | undefined {
    const near = aboveOf(box, this.free, REACH.column, this.places)?.caption;
    const side = near && this.sides.get(near);
    const isNarrow = near && widthOf(near.box) < widthOf(box) * 1.3 + 10;
    return (side ? side === 'above' && isNarrow : isNarrow || widthOf(box) > WIDE)
      ? near
      : undefined;
  }

  /** Boxes are read from the top, so the one over this is known. */
  private readSetting(box: Box): Setting {
    const row = [...this.slots.keys()]
      .filter((other) => onOneRow(other, box))
      .sort((a, b) => a[0] - b[0]);
    const [before, after] = [row.slice(0, row.indexOf(box)), row.slice(row.indexOf(box) + 1)];
    const own = this.matchOf(box);
    const isInTable = row.length > 1;
    const headsRow = (match?: Match) => match?.side === 'left' || match?.side === 'inline';
    // The words at the head of a row are also about the boxes after its first.
    const head = before.map((other) => this.matchOf(other)).findLast(Boolean);
    if (own?.side === 'above') {
      const isHeaded = head?.side === 'left' && before.some((other) => this.headOver(other));
      return { own: isHeaded ? head : undefined, column: own.caption, depth: 1, isInTable };
    }
    const [next] = after;
    const sharesRow =
      headsRow(own) &&
      next &&
      !headsRow(this.matchOf(next)) &&
      this.matchOf(next)?.side !== 'below';
    if (own && !sharesRow) return { own, depth: 1, isInTable };

    const upper = this.upperOf(box);
    const over = upper && this.settingOf(upper);
    const column = over ? over.column : this.headOver(box);
    const depth = over && column ? over.depth + 1 : 1;
    const isColumned =
      column &&
      (!own ||
        (next && (this.headOver(next) ?? this.settingOf(this.upperOf(next) ?? next).column)));
    if (own) return { own, column: isColumned ? column : undefined, depth, isInTable };
    if (column) return { own: headsRow(head) ? head : undefined, column, depth, isInTable };
    if (head) return { own: head, depth, isInTable, isBorrowed: true };
    // A further line to write on, under the first.
    const first = over ?? this.settingOf(this.lineBefore(box) ?? box);
    return { own: first.own, depth: first.own ? first.depth + 1 : 1, isInTable };
  }

  /** The box that ends the line over this one. */
  private lineBefore(box: Box): Box | undefined {
    const isOver = (other: Box) =>
      Math.abs(other[1] - box[3]) < 8 && other[2] > box[2] - 30 && other[0] > box[0];
    return [...this.settings.keys()].findLast(isOver);
  }
}
