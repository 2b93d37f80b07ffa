import { MB } from '@govproc/core/limits';
import { grow, intersect, multiply, toBox, toMatrix } from '../geometry';
import { transform, unite, type Box, type Matrix } from '../geometry';
import { viewBox, type Page } from '../pages';
import { Parser, startsNumber } from '../syntax/parser';
import type { PdfFile } from '../syntax/pdf-file';
import { MalformedPdf, Stream, unlessMalformed, type Value } from '../syntax/values';
import { TextBounds, type TextStyle } from './text-bounds';

interface GraphicsState extends TextStyle {
  matrix: Matrix;
  clip: Box;
  lineWidth: number;
  fillsWhite: boolean;
}

export interface Picture {
  image: Stream;
  /** From its unit square to the page's view. */
  matrix: Matrix;
  /** Its entry among the page's boxes. */
  bounds?: Box;
}

/** Past these, drawing the page is quicker than reading it here. */
const MAX_CONTENT_BYTES = 2 * MB;
const MAX_FORMS = 500;

/** Follows the operators of a page's content far enough to know where they can leave ink. */
class ContentReader {
  readonly boxes: Box[] = [];
  readonly pictures: Picture[] = [];
  private readonly text: TextBounds;
  private state: GraphicsState;
  private saved: GraphicsState[] = [];
  private subpaths: Box[] = [];
  private clipsNext = false;
  private bytesRead = 0;
  private formsRead = 0;

  constructor(
    private readonly file: PdfFile,
    page: Page,
  ) {
    this.text = new TextBounds(file);
    const start = { matrix: page.toView, clip: viewBox(page), lineWidth: 1, fillsWhite: false };
    this.state = { ...start, ...TextBounds.initialStyle };
  }

  read(content: Buffer, resources: Value) {
    const parser = new Parser(content);
    this.bytesRead += content.length;
    if (this.bytesRead > MAX_CONTENT_BYTES) parser.fail('Too much content');
    let operands: Value[] = [];
    for (let next = parser.peek(); next; next = parser.peek()) {
      if (startsNumber(next) || '/(<['.includes(next)) {
        operands.push(this.file.get(parser.operand()));
      } else {
        this.apply(parser.word() || parser.fail('A stray delimiter'), operands, resources);
        operands = [];
      }
    }
  }

  private apply(operator: string, operands: Value[], resources: Value) {
    const { state } = this;
    const numbers = operands.filter((operand) => typeof operand === 'number');
    const [first = 0, second = 0, third = 0, fourth = 0] = numbers;
    switch (operator) {
      case 'q':
        return this.saved.push({ ...state });
      case 'Q':
        return (this.state = this.saved.pop() ?? state);
      case 'cm':
        return (state.matrix = multiply(toMatrix(numbers), state.matrix));
      case 'w':
        return (state.lineWidth = first);
      case 'g':
      case 'rg':
        return (state.fillsWhite = numbers.every((level) => level === 1));
      case 'k':
        return (state.fillsWhite = numbers.every((level) => level === 0));
      case 'cs':
      case 'sc':
      case 'scn':
        return (state.fillsWhite = operands.length === 3 && first + second + third === 3);
      case 'm':
        return this.subpaths.push([first, second, first, second]);
      case 're':
        return this.subpaths.push(toBox([first, second, first + third, second + fourth]));
      case 'l':
      case 'c':
      case 'v':
      case 'y':
        return this.extendPath(numbers);
      case 'W':
      case 'W*':
        return (this.clipsNext = true);
      case 'sh':
        return this.boxes.push(state.clip);
      case 'Do':
        return this.place(this.file.get(resources, 'XObject', String(operands[0])), resources);
      case 'BI':
        throw new MalformedPdf('An inline image, whose end only decoding it can tell');
    }
    if (/^[nfFsSbB]\*?$/.test(operator)) return this.paintPath(operator);
    const box = this.text.apply(operator, operands, numbers, state, resources);
    return box && this.ink(box);
  }

  private ink(box: Box) {
    this.boxes.push(intersect(transform(box, this.state.matrix), this.state.clip));
  }

  private extendPath(points: number[]) {
    for (let index = 0; index < points.length; index += 2) {
      const x = points[index] ?? 0;
      const y = points[index + 1] ?? 0;
      const point: Box = [x, y, x, y];
      this.subpaths.push(unite(this.subpaths.pop() ?? point, point));
    }
  }

  private paintPath(operator: string) {
    const { state, subpaths } = this;
    const strokes = /[sb]/i.test(operator);
    if (strokes || (operator !== 'n' && !state.fillsWhite)) {
      for (const box of subpaths) this.ink(strokes ? grow(box, state.lineWidth / 2) : box);
    }
    if (this.clipsNext && subpaths.length > 0) {
      state.clip = intersect(state.clip, transform(subpaths.reduce(unite), state.matrix));
    }
    this.subpaths = [];
    this.clipsNext = false;
  }

  private place(object: Value, outerResources: Value) {
    const { file, state, saved } = this;
    if (!(object instanceof Stream)) return;
    if (file.get(object, 'Subtype') === 'Image') {
      this.ink([0, 0, 1, 1]);
      return this.pictures.push({ image: object, matrix: state.matrix, bounds: this.boxes.at(-1) });
    }
    if (++this.formsRead > MAX_FORMS) throw new MalformedPdf('Too many forms');
    const matrix = multiply(toMatrix(file.numbers(object, 'Matrix')), state.matrix);
    this.state = { ...state, matrix };
    this.saved = [];
    this.read(file.decode(object), file.get(object, 'Resources') ?? outerResources);
    this.state = state;
    this.saved = saved;
  }
}

/**
 * Boxes in the page's view that together enclose all of its content, generously. Undefined when
 * only drawing the page can tell.
 */
export function contentBounds(
  file: PdfFile,
  page: Page,
): { boxes: Box[]; pictures: Picture[] } | undefined {
  return unlessMalformed(() => {
    const parts = [file.get(page.dict, 'Contents')]
      .flat()
      .map((part) => file.get(part))
      .flatMap((part) => (part instanceof Stream ? [file.decode(part), Buffer.from('\n')] : []));
    const reader = new ContentReader(file, page);
    reader.read(Buffer.concat(parts), page.resources);
    return reader;
  });
}
