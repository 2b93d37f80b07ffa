import { readLayout } from '../layout/read-layout';
import type { Word } from '../pages/word';
import { reportOf } from '../studies';

const [SIZE, PITCH, LEADING] = [10, 6, 13];

/** The words of a report typed in a fixed-width font. An empty line is half a line of space. */
export function typedWords(page: string): Word[] {
  let y = 0;
  return page.split('\n').flatMap((line) => {
    y += line.trim() ? LEADING : LEADING / 2;
    return [...line.matchAll(/\S+/g)].map(({ 0: text, index }): Word => {
      const [left, right] = [index * PITCH, (index + text.length) * PITCH];
      return {
        text,
        left,
        right,
        y,
        size: SIZE,
        seenAt: [
          { x: left, y },
          { x: right, y },
        ],
      };
    });
  });
}

export const readTyped = (...pages: string[]) => reportOf(readLayout(pages.map(typedWords)));

function inWords({ name, comparator, value, text, unit, refLow, refHigh }) {
  const range = (refLow ?? refHigh) === null ? '' : `[${refLow ?? ''}..${refHigh ?? ''}]`;
  return [name, '=', text ?? `${comparator ?? ''}${value}`, unit, range].filter(Boolean).join(' ');
}

/** Each value of the newest study as `name = result unit [low..high]`. */
export const valuesIn = (...pages: string[]) => readTyped(...pages).values.map(inWords);

/** Every value of a report, between its date and its mark. */
export const resultsIn = ({ studies }) =>
  studies.flatMap(({ date, values }) =>
    values.map((value) => `${date} ${inWords(value)} ${value.mark ?? ''}`.trim()),
  );
