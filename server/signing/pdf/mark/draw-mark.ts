import { encode } from 'uqr';
import { heightOf, invert, rounded, widthOf, type Box } from '../geometry';
import { markScale } from '../pages';
import type { Placement } from '../signature-field';
import { compressed } from '../syntax/filters';
import type { Revision } from '../syntax/revision';
import { dict, type Ref } from '../syntax/values';
import { greyFor, Lettering, operation } from '../text/lettering';
import { layoutMark } from './layout-mark';
import type { MarkText } from './mark-text';

const QUIET_ZONE = 4;

function drawQr(url: string, box: Box): string {
  // Any mask is valid, and trying all eight for the best takes longer than the rest of the mark.
  const { data, size } = encode(url, { boostEcc: true, maskPattern: 2, border: QUIET_ZONE });
  const bars: string[] = [];
  data.forEach((modules, row) => {
    for (let start = modules.indexOf(true); start >= 0;) {
      const end = modules.indexOf(false, start);
      bars.push(`${start} ${row} ${end - start} 1 re`);
      start = modules.indexOf(true, end);
    }
  });
  const step = widthOf(box) / size;
  return `q ${operation('cm', step, 0, 0, -step, box[0], box[3])}\n${bars.join('\n')} f Q`;
}

/** Adds the mark's drawing to the revision, turned so that it is upright on its page. */
export function drawMark(
  revision: Revision,
  { page, box, isFramed }: Placement,
  text: MarkText,
  url: string,
): Ref | undefined {
  if (!box) return undefined;
  const [width, height] = [widthOf(box), heightOf(box)];
  const scale = markScale(revision.file, page);
  const { qr, lines } = layoutMark(width, height, scale, text);
  const lettering = new Lettering(revision, lines);
  // A form may print a line or a caption inside its own field, and that has to stay visible.
  const ground = isFramed
    ? `/Grey CS 0.5 SC ${operation('w', scale)} ${operation('re', 0, 0, width, height)} B`
    : `${operation('re', qr[0], qr[1], widthOf(qr), heightOf(qr))} f`;
  const content = ['/Grey cs 1 sc', ground, '0 sc', drawQr(url, qr), lettering.draw(lines)];
  return revision.add(
    compressed(content.join('\n'), {
      Type: 'XObject',
      Subtype: 'Form',
      BBox: [0, 0, width, height].map(rounded),
      Matrix: [...invert(page.toView).slice(0, 4), 0, 0],
      Resources: dict({
        ColorSpace: dict({ Grey: greyFor(revision.file) }),
        Font: lettering.fonts,
      }),
    }),
  );
}
