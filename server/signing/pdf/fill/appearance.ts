import { hasFlag, type FormBox, type Widget } from '../boxes';
import { inherited } from '../fields';
import { heightOf, rounded, toBox, widthOf } from '../geometry';
import type { PdfFile } from '../syntax/pdf-file';
import { dict, readText, Stream, type Dict } from '../syntax/values';
import { operation } from '../text/lettering';
import type { Frame } from './fit-text';

const TURNS = [
  [1, 0, 0, 1],
  [0, 1, -1, 0],
  [-1, 0, 0, -1],
  [0, -1, 1, 0],
];
/** By the number of a colour's components. */
const COLOUR_OPERATORS: Record<number, string> = { 1: 'g', 3: 'rg', 4: 'k' };

/** A widget that does not say how it is turned is drawn upright on its page. */
const turnsOf = (file: PdfFile, { dict: widget, page }: Widget) =>
  Math.trunc((file.number(widget, 'MK', 'R') ?? page.rotation) / 90) & 3;

export function frameOf(file: PdfFile, box: FormBox, widget: Widget): Frame {
  const setting = (key: string) =>
    inherited(file, widget.dict, key) ?? file.get(file.catalog, 'AcroForm', key);
  const rect = toBox(file.numbers(widget.dict, 'Rect'));
  const isSideways = turnsOf(file, widget) % 2 === 1;
  return {
    width: isSideways ? heightOf(rect) : widthOf(rect),
    height: isSideways ? widthOf(rect) : heightOf(rect),
    size: Number(/\s(\d{1,3}(?:\.\d*)?)\s+Tf/.exec(readText(setting('DA')))?.[1] ?? 0),
    align: [0, 0.5, 1][file.number(setting('Q')) ?? 0] ?? 0,
    isMultiline: box.kind === 'text' && hasFlag(box, 'multiline'),
    cells: box.kind === 'text' && hasFlag(box, 'comb') ? box.maxLength : undefined,
  };
}

/** The background, border and cell walls that the form gives the widget. */
function drawGround(file: PdfFile, { dict: widget }: Widget, frame: Frame): string {
  const { width, height, cells = 1 } = frame;
  const [background, border] = ['BG', 'BC'].map((key) => {
    const components = file.numbers(widget, 'MK', key);
    const operator = COLOUR_OPERATORS[components.length];
    return operator && operation(operator, ...components);
  });
  const line = file.number(widget, 'BS', 'W') ?? file.numbers(widget, 'Border')[2] ?? 1;
  const steps = background ? [background, operation('re f', 0, 0, width, height)] : [];
  if (border && line > 0) {
    const isUnderline = file.get(widget, 'BS', 'S') === 'U';
    const walls = isUnderline ? 1 : Math.min(cells, width);
    steps.push(border.toUpperCase(), operation('w', line));
    steps.push(
      operation('re S', line / 2, line / 2, width - line, isUnderline ? 0 : height - line),
    );
    for (let wall = 1; wall < walls; wall++)
      steps.push(operation('re S', (wall * width) / cells, 0, 0, height));
  }
  return ['q', ...steps, 'Q'].join('\n');
}

export function drawTick({ width, height }: Frame): string {
  const side = Math.min(width, height);
  const square = operation('cm', side, 0, 0, side, (width - side) / 2, (height - side) / 2);
  return `${square} /Grey CS 0 SC 0.13 w 1 J 1 j 0.2 0.5 m 0.42 0.25 l 0.8 0.76 l S`;
}

/** A widget's drawing: its ground, and over that `content`. */
export function appearance(
  file: PdfFile,
  widget: Widget,
  frame: Frame,
  content: string,
  Resources: Dict,
): Stream {
  const entries = dict({
    Type: 'XObject',
    Subtype: 'Form',
    BBox: [0, 0, frame.width, frame.height].map(rounded),
    Matrix: [...(TURNS[turnsOf(file, widget)] ?? []), 0, 0],
    Resources,
  });
  return new Stream(entries, Buffer.from(`${drawGround(file, widget, frame)}\n${content}`));
}
