import { FLAG, type FormBox, type Widget } from '../boxes';
import type { SignableDocument } from '../open-signable';
import { Refused } from '../refusals';
import type { Revision } from '../syntax/revision';
import { dict, Stream, textString, type Dict } from '../syntax/values';
import { greyFor, Lettering, operation } from '../text/lettering';
import type { PlacedLine } from '../text/shape-line';
import type { FieldValues } from '../types';
import { appearance, drawTick, frameOf } from './appearance';
import { boxValues, type BoxValues } from './box-values';
import { fitStart, fitText, READABLE_SIZE, type Frame } from './fit-text';
import { boxesToRedraw, makeReadOnly, settleForm } from './settle-form';

/** A text that its box cannot hold. The box points to it by its place in the list, from 1. */
export interface Overflow {
  box: FormBox;
  text: string;
}

/** A value that the file came with shrinks this far, since no page is added for it. */
const SMALLEST_SIZE = 1;

const shownText = ({ options }: FormBox, values: string[]) =>
  values
    .map((value) => options.find((option) => option.value === value)?.label ?? value)
    .join(', ');

class FormFiller {
  readonly overflows: Overflow[] = [];
  private readonly texts: { widget: Widget; frame: Frame; lines: PlacedLine[] }[] = [];
  private readonly colours: Dict;

  constructor(
    private readonly revision: Revision,
    private readonly isSigned: boolean,
    private readonly mayOverflow: boolean,
  ) {
    this.colours = dict({ Grey: greyFor(revision.file) });
  }

  store(box: FormBox, values: string[]) {
    const field = this.revision.edit(box.ref);
    const [value = ''] = values;
    if (box.kind === 'button') field.set('V', value || 'Off');
    else field.set('V', values.length > 1 ? values.map(textString) : textString(value));
    const isTooLong = box.kind === 'text' && value.length > (box.maxLength ?? Infinity);
    if (isTooLong && !this.mayOverflow) this.refuse(box, `holds ${box.maxLength} characters`);
    if (this.isSigned) return;

    // Readers would cut the value to its old length, or show these in its place.
    if (isTooLong) field.set('MaxLen', value.length);
    field.set(
      'Ff',
      box.flags &
        ~(box.kind === 'text' ? FLAG.password | FLAG.richText : 0) &
        ~(isTooLong ? FLAG.comb : 0),
    );
    for (const { ref } of [box, ...box.widgets]) {
      for (const key of ['RV', 'I', 'AA']) this.revision.edit(ref).delete(key);
    }
  }

  draw(box: FormBox, values: string[], smallest: number) {
    const text = shownText(box, values);
    let note: number | undefined;
    for (const widget of box.widgets) {
      const frame = frameOf(this.revision.file, box, widget);
      if (box.kind === 'button') {
        this.drawButton(widget, frame, values.includes(widget.state));
        continue;
      }
      let lines = text ? fitText(text, frame, smallest) : [];
      if (!lines && !this.mayOverflow) this.refuse(box, 'is too small for its value');
      lines ??= fitStart(text, frame, `… [${(note ??= this.overflows.push({ box, text }))}]`);
      this.texts.push({ widget, frame, lines });
    }
  }

  /** All the texts share one copy of each font. */
  finish() {
    const { revision, texts } = this;
    const lettering = new Lettering(
      revision,
      texts.flatMap(({ lines }) => lines),
    );
    const resources = dict({ ColorSpace: this.colours, Font: lettering.fonts });
    for (const { widget, frame, lines } of texts) {
      // Text that cannot be dealt out to cells would be struck through by their walls.
      const crossesCells =
        frame.cells && lines.some(({ runs }) => runs.some(({ glyphs }) => glyphs.length > 2));
      const cover = crossesCells
        ? `1 sc ${operation('re f', 1, 1, frame.width - 2, frame.height - 2)} `
        : '';
      const content = `/Tx BMC q /Grey cs ${cover}0 sc\n${lettering.draw(lines)}\nQ EMC`;
      const N = revision.add(appearance(revision.file, widget, frame, content, resources));
      revision.edit(widget.ref).set('AP', dict({ N }));
    }
  }

  private drawButton(widget: Widget, frame: Frame, isOn: boolean) {
    const { revision } = this;
    const { file } = revision;
    const edited = revision.edit(widget.ref).set('AS', isOn ? widget.state : 'Off');
    const listed = file.dict(widget.dict, 'AP', 'N');
    if (!isOn && listed) return;
    const resources = dict({ ColorSpace: this.colours });
    const drawing = (content: string) =>
      revision.add(appearance(file, widget, frame, content, resources));
    // Most forms tick with a font that they do not embed, which some readers lack.
    const own = file.get(listed, widget.state);
    const isSound =
      own instanceof Stream && own.data.length > 0 && !file.decode(own).includes('Tf');
    const on = (isSound && listed?.get(widget.state)) || drawing(drawTick(frame));
    const N = dict({ Off: listed?.get('Off') ?? drawing('') }).set(widget.state, on);
    edited.set('AP', dict({ N }));
  }

  private refuse({ name }: FormBox, problem: string): never {
    throw new Refused('does_not_fit', `The field "${name}" ${problem}. Shorten the value.`);
  }
}

/**
 * Fills boxes so that every reader shows the same. With `mayOverflow`, the caller adds pages for
 * the texts that do not fit; without it, they are refused.
 */
export function fillForm(
  revision: Revision,
  document: SignableDocument,
  values: FieldValues,
  { mayOverflow = false } = {},
): { filled: BoxValues; overflows: Overflow[] } {
  const filled = boxValues(document, values);
  const isSigned = document.signatures > 0;
  const stale = isSigned ? [] : boxesToRedraw(document).filter((box) => !filled.has(box));
  if (!isSigned) settleForm(revision, document);
  if (filled.size + stale.length === 0) return { filled, overflows: [] };

  const filler = new FormFiller(revision, isSigned, mayOverflow);
  for (const [box, next] of filled) {
    filler.store(box, next);
    filler.draw(box, next, READABLE_SIZE);
    if (next.length > 0) makeReadOnly(revision, box);
  }
  for (const box of stale) filler.draw(box, box.values, SMALLEST_SIZE);
  filler.finish();
  return { filled, overflows: filler.overflows };
}
