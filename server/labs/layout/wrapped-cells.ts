import { apart, cellsOf, type Line, lineOf, plainIn, wordsIn } from './lines';

const BROKEN_OFF = /(?:\d ?-|[a-z]\/|\/1\.)(?=\t|$)/;

/** Brings up the rest of a range or unit that a narrow column broke in two. */
export function unwrapCells(lines: Line[]): Line[] {
  const whole: Line[] = [];
  for (let line of lines) {
    const upper = whole.at(-1);
    if (upper && BROKEN_OFF.test(upper.plain) && line.y - upper.y < 1.5 * upper.size) {
      const start = cellsOf(upper).find(
        (cell, index) => index > 0 && BROKEN_OFF.test(plainIn(cell)),
      );
      const rest = start && cellsOf(line).find((cell) => apart(cell, start) < 0);
      const [last, [word, more] = []] = [start && wordsIn(start).at(-1), rest && wordsIn(rest)];
      if (last && word && !more) {
        const joined = { ...last, text: last.text + word.text };
        whole[whole.length - 1] = lineOf(
          upper.words.map((own) => (own === last ? joined : own)),
          line.page,
        );
        line = lineOf(
          line.words.filter((own) => own !== word),
          line.page,
        );
      }
    }
    if (line.words.length > 0) whole.push(line);
  }
  return whole;
}
