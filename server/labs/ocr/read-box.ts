import { type Box, cutOut, evenLight, type Picture } from '../pages/picture';
import { median } from '../pages/word';
import type { Models } from './models';

const HEIGHT = 48;
const WIDEST = 3200;
const DARK = 140;
const NOTHING_SKIPPED = { rival: '', rivalry: 0 };

export interface Glyph {
  character: string;
  /** From the middle of the box, along it. */
  offset: number;
  confidence: number;
}

interface Step extends Omit<Glyph, 'offset'> {
  x: number;
  /** The highest probability of a space since the character before. */
  space: number;
}

/** Reads one line of text. `stretch` widens it first, which gives an independent second look. */
export async function readBox(models: Models, picture: Picture, box: Box, stretch = 1) {
  const natural = (stretch * HEIGHT * box.length) / box.thickness;
  const width = Math.min(WIDEST, Math.max(2, Math.round(natural / 8)) * 8);
  const line = evenLight(cutOut(picture, box, width, HEIGHT));
  const steps = decode(models, await models.recogniser(line), width);
  const ink = inkByColumn(line);
  markArrows(steps, ink, stretch);
  const raised = raisedSteps(steps, ink);

  return steps.flatMap(({ character, confidence, x, space }, index): Glyph[] => {
    const glyph = { character, confidence, offset: (x / width - 0.5) * box.length };
    const before = steps[index - 1];
    if (!before) return [glyph];
    const mark = (sign: string) => [{ ...glyph, character: sign, confidence: 1 }, glyph];
    if (raised[index] && !raised[index - 1]) return mark('^');
    // Trained on Chinese, the network seldom dares a space. White paper and a hint are enough.
    const gap = widestGap(ink, before.x, x) / stretch / HEIGHT;
    const inNumber = /[\d.,]/.test(before.character) && /[\d.,]/.test(character);
    const isSpace = inNumber
      ? gap > 0.55 || (gap > 0.25 && space > 0.5)
      : space > 0.5 || gap > 0.45 || (gap > 0.17 && space > 0.01);
    return isSpace ? mark(' ') : [glyph];
  });
}

/** Greedy CTC: the likeliest character of each frame, without blanks and repeats. */
function decode(
  { alphabet }: Models,
  { data, dims: [, frames = 0, classes = 0] }: Awaited<ReturnType<Models['recogniser']>>,
  width: number,
): Step[] {
  const steps: Step[] = [];
  let [previous, space, skipped] = ['', 0, NOTHING_SKIPPED];
  for (let frame = 0; frame < frames; frame++) {
    let [character, confidence, rival, rivalry] = ['', 0, '', 0];
    for (const entry of alphabet) {
      let probability = 0;
      for (const index of entry.indexes) probability += data[frame * classes + index] ?? 0;
      if (entry.character === ' ') space = Math.max(space, probability);
      else if (entry.character && probability > rivalry)
        [rival, rivalry] = [entry.character, probability];
      if (probability > confidence) [character, confidence] = [entry.character, probability];
    }
    const last = steps.at(-1);
    if (!character.trim()) {
      if (rivalry > skipped.rivalry && rival !== last?.character) skipped = { rival, rivalry };
    } else if (character !== previous) {
      // A character that nearly made it, such as a faint decimal point, casts doubt on the next.
      if (skipped.rival !== character) confidence = Math.min(confidence, 1 - skipped.rivalry);
      steps.push({ character, confidence, space, x: ((frame + 0.5) * width) / frames });
      [space, skipped] = [0, NOTHING_SKIPPED];
    } else if (last) last.confidence = Math.max(last.confidence, confidence);
    previous = character;
  }
  return steps;
}

/** The lowest inked row of each column, or 0 where it is blank. The margins belong to other rows. */
function inkByColumn({ data, width }: Picture): number[] {
  return Array.from({ length: width }, (_, column) => {
    for (let row = HEIGHT - 7; row > 6; row--)
      if ((data[row * width + column] ?? 255) < DARK) return row;
    return 0;
  });
}

function widestGap(ink: number[], from: number, to: number): number {
  let [widest, run] = [0, 0];
  for (let column = Math.round(from); column <= to; column++) {
    run = ink[column] ? 0 : run + 1;
    widest = Math.max(widest, run);
  }
  return widest;
}

/** The arrow that marks a high or low result reads as an unsure 1, a little apart from the number. */
function markArrows(steps: Step[], ink: number[], stretch: number): void {
  const text = steps.map(({ character }) => character).join('');
  for (const { index } of text.matchAll(/^1(?=\d)|(?<=^[\d.,]*\d)1(?![\d.,-])/g)) {
    const [step, digit] = [steps[index], steps[index === 0 ? 1 : index - 1]];
    if (!step || !digit || step.confidence > 0.9) continue;
    const gap = widestGap(ink, Math.min(step.x, digit.x), Math.max(step.x, digit.x));
    if (gap < 0.17 * stretch * HEIGHT) continue;
    step.character = '*';
    digit.confidence = Math.min(digit.confidence, step.confidence);
  }
}

/** Digits that float above the baseline: footnote marks and exponents. */
function raisedSteps(steps: Step[], ink: number[]): boolean[] {
  const feet = steps.map(({ x }, index) =>
    Math.max(
      ...ink.slice(Math.max(0, x - 3), Math.max(x + 6, (steps[index + 1]?.x ?? x + 24) - 10)),
    ),
  );
  const text = steps.map(({ character }) => character).join('');
  return feet.map((foot, index) => {
    const before = text.slice(0, index);
    const isExponent = /(?:(?<![\d.,/])10|m)\d$/.test(before + text[index]);
    // At the end of a name, a small 01 is as often read as a letter.
    const isFootnote = /[a-z].*[\w).]$/i.test(before) && /^[\w,]{1,3}$/.test(text.slice(index));
    if (!isExponent && !isFootnote) return false;
    // The baseline drifts along a line, so only near neighbours show where it is.
    const baseline = median(feet.slice(Math.max(0, index - 5), index));
    const lowest = isExponent ? foot : Math.max(...feet.slice(index));
    return lowest > 0 && lowest < baseline - 0.13 * HEIGHT;
  });
}
