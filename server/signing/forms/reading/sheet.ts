import type { FormBox, Widget } from '../../pdf/boxes';
import { heightOf, widthOf, type Box } from '../../pdf/geometry';
import type { Page } from '../../pdf/pages';
import { middleOf, onOneRow, type Caption } from './print';

interface Found {
  caption: Caption;
  distance: number;
}

/** In points: how far from a box its caption may be. */
const REACH = { beside: 40, leader: 320, above: 14, below: 9, question: 110, column: 260 };

const overlap = (a: Box, b: Box) => Math.min(a[2], b[2]) - Math.max(a[0], b[0]);
const isWordy = ({ text }: Caption) => /\p{L}\.?\p{L}|\p{Lo}/u.test(text);

function nearest(
  captions: Caption[],
  reach: number,
  distanceOf: (caption: Caption) => number | false,
) {
  let best: Found | undefined;
  for (const caption of captions) {
    const distance = distanceOf(caption);
    if (distance !== false && distance <= reach && (!best || distance < best.distance))
      best = { caption, distance };
  }
  return best;
}

/** One page of a form: which printed words belong to which box. */
export class Sheet {
  private readonly places: Box[];
  /** The words beside tick boxes, which are no other box's caption. */
  private readonly options = new Map<Widget, Caption>();
  private readonly free: Caption[];
  private readonly prefersBelow: boolean;

  constructor(
    readonly page: Page,
    readonly captions: Caption[],
    boxes: FormBox[],
  ) {
    const widgetsOf = (list: FormBox[]) =>
      list.flatMap(({ widgets }) => widgets).filter((widget) => widget.page === page);
    this.places = widgetsOf(boxes).map(({ box }) => box);
    this.matchOptions(widgetsOf(boxes.filter(({ kind }) => kind === 'button')));
    const taken = new Set(this.options.values());
    this.free = captions.filter((caption) => !taken.has(caption) && isWordy(caption));
    // Between two rows a caption could be either's, so the boxes with only one decide.
    const votes = widgetsOf(boxes.filter(({ kind }) => kind !== 'button')).map(
      ({ box }) => Number(Boolean(this.below(box))) - Number(Boolean(this.above(box))),
    );
    this.prefersBelow = votes.reduce((sum, vote) => sum + vote, 0) > 0;
  }

  optionOf = (widget: Widget) => this.options.get(widget);

  /** The caption of a box to write in. */
  captionOf(box: Box, expected?: RegExp): Caption | undefined {
    const left = this.left(box, this.captions.filter(isWordy), REACH.leader);
    const [above, below] = [this.above(box), this.below(box)];
    const telling = [left, above, below].filter(
      (found) => found && expected?.test(found.caption.text),
    );
    if (telling.length === 1) return telling[0]?.caption;
    const isClose = left && left.distance <= REACH.beside;
    if (left?.caption.text.endsWith(':') && (isClose || !above)) return left.caption;
    if (
      below &&
      /^\(.*\)$/.test(below.caption.text) &&
      !above?.caption.text.endsWith(':') &&
      !isClose
    )
      return below.caption;
    const upright = this.prefersBelow ? (below ?? above) : (above ?? below);
    const isOwn = upright && Math.abs(upright.caption.box[0] - box[0]) < 12;
    if (left && (!upright || (isClose && !isOwn) || left.distance < upright.distance))
      return left.caption;
    return upright?.caption;
  }

  /** The words that head a box's column in a table. */
  columnOf = (box: Box) => this.above(box, REACH.column)?.caption;

  /** The question that a tick box answers. */
  questionOf(box: Box): Caption | undefined {
    const isQuestion = ({ text }: Caption) => /[?:]|^\d{1,2}\.?\w{0,2}\.\s/.test(text);
    const left = this.left(box, this.free, REACH.leader, () => false);
    const above = nearest(this.free, REACH.question, (caption) => {
      const rise = caption.box[1] - middleOf(box);
      const offside = Math.max(0, -overlap(caption.box, box));
      return (
        rise > 0 &&
        caption.box[0] < box[2] + 20 &&
        rise + offside / 3 + (isQuestion(caption) ? 0 : 25)
      );
    });
    const isRightOver =
      above &&
      above.distance < 16 &&
      isQuestion(above.caption) &&
      Math.abs(above.caption.box[0] - box[0]) < 16;
    const isNearer =
      left &&
      !isRightOver &&
      (!above || left.distance < 6 * above.distance || !isQuestion(above.caption));
    return (isNearer ? left : above)?.caption;
  }

  /** The words that head a box's row in a table. */
  rowOf = (box: Box) => this.left(box, this.captions.filter(isWordy), REACH.leader)?.caption;

  /** Whether words are printed between two boxes of a row. */
  hasWordsBetween = (a: Box, b: Box) =>
    this.free.some(({ box }) => onOneRow(box, a) && box[0] > a[2] - 2 && box[2] < b[0] + 2);

  hasBoxBeside = (box: Box) => this.places.some((place) => onOneRow(place, box));

  /** A row's captions all stand on one side of its tick boxes: the side where none is missing. */
  private matchOptions(ticks: Widget[]) {
    const beside = new Map(
      ticks.map((tick) => [
        tick,
        [this.right(tick.box), this.left(tick.box, this.captions, REACH.beside)] as const,
      ]),
    );
    for (const [tick, [right, left]] of beside) {
      const row = ticks
        .filter(({ box }) => onOneRow(box, tick.box))
        .map((other) => beside.get(other));
      const cost = (side: 0 | 1) =>
        row.reduce((sum, found) => sum + (found?.[side]?.distance ?? 2 * REACH.beside), 0);
      const found = cost(1) + 4 * row.length < cost(0) ? left : right;
      const caption = (found ?? this.above(tick.box, REACH.above, this.captions))?.caption;
      if (caption) this.options.set(tick, caption);
    }
  }

  private isBlocked = (from: number, to: number, row: Box) =>
    this.places.some(
      (place) => onOneRow(place, row) && place[0] > from - 2 && place[2] < to + 2 && place !== row,
    );

  private left(box: Box, captions: Caption[], reach: number, isBlocked = this.isBlocked) {
    const found = nearest(captions, reach, (caption) => {
      const line = onOneRow(caption.lastLine, box) ? caption.lastLine : caption.box;
      return (
        onOneRow(line, box) &&
        line[0] < box[0] - 2 &&
        line[2] < box[0] + Math.min(8, widthOf(box)) &&
        box[0] - line[2]
      );
    });
    return found && !isBlocked(box[0] - found.distance, box[0], box) ? found : undefined;
  }

  private right(box: Box) {
    const found = nearest(
      this.captions,
      REACH.beside,
      ({ box: other }) =>
        onOneRow(other, box) && other[0] > box[0] + widthOf(box) / 2 && other[0] - box[2],
    );
    return found && !this.isBlocked(box[2], box[2] + found.distance, box) ? found : undefined;
  }

  /** A caption may also be printed inside the top of its box. */
  private above(box: Box, reach = REACH.above, captions = this.free) {
    return nearest(captions, reach, ({ box: other }) => {
      const isOver = overlap(other, box) > Math.min(widthOf(other), widthOf(box)) / 3;
      const isHigher = middleOf(other) > box[3] - Math.max(0, heightOf(box) - 14) / 2;
      return (
        isOver &&
        isHigher &&
        Math.max(0, other[1] - box[3]) + Math.min(3, Math.abs(other[0] - box[0]) / 40)
      );
    });
  }

  private below(box: Box) {
    return nearest(this.free, REACH.below, ({ box: other, text }) => {
      const isUnder = overlap(other, box) > widthOf(other) * 0.6 && middleOf(other) < box[1];
      return isUnder && text.length < 70 && !text.endsWith(':') && Math.max(0, box[1] - other[3]);
    });
  }
}
