import { canNameTest, isKnown, isTitle, nameAmong, nameOf } from './names';
import { isNumeric, isRange, textOf, type Token } from './tokens';
import { DESCRIBED } from './vocabulary';

/** A name and what is printed after it. A line holds one, or several side by side. */
export interface Entry {
  name: Token[];
  tail: Token[];
}

/** In "Glucose 120 min" or "75 g", the number tells how the test was done. */
const OF_PROCEDURE = /^(?:min(?:utes|utos|s)?|gr?)$/;
const IN_MARGIN = /^(?:hh?|ll?|hi|lo|[!↑↓▲▼]+)$/;
const LONGEST_NAME = 24;

const isSetOff = ({ after }: Token) => after === 'cell' || after === 'colon';
const runsOn = (next?: Token) => next?.after === 'space' && next.kind === 'word';

/** A culture's long name may run into its result, which capitals then set apart. */
const endsDescribed = (name: Token[], result: Token) =>
  isTitle(textOf([result]), textOf(name)) &&
  name.at(-1)?.plain !== 'gram' &&
  name.some(({ plain }) => DESCRIBED.test(plain));

/** Whether a token is the first that follows a name. Names hold numbers too: CA 19-9, CD 4. */
function beginsTail(tokens: Token[], index: number, start: number): boolean {
  const [token, next] = [tokens[index], tokens[index + 1]];
  if (!token || token.kind === 'word') return false;
  const rest = tokens.slice(index + 1, index + 9);
  const hasOwnResult = rest.some(
    (later, at) =>
      isSetOff(later) &&
      (later.kind === 'number' ||
        later.kind === 'finding' ||
        (later.kind === 'limit' && rest.slice(at + 1).some(isNumeric))),
  );
  switch (token.kind) {
    case 'result label':
      return isSetOff(token) || next?.after === 'colon';
    case 'range label':
      return isSetOff(token) || (next !== undefined && isNumeric(next));
    case 'unit':
      // Beside a name that is centred on two other lines, the unit may open its own.
      return (
        token.after === 'cell' &&
        (index > start || (/\/|^%$/.test(token.plain) && next?.after === 'cell'))
      );
    case 'finding':
      if (!next && endsDescribed(tokens.slice(start, index), token)) return true;
      return isSetOff(token) && !(index === start && (runsOn(next) || rest.some(isNumeric)));
    case 'number':
    case 'limit':
    case 'range':
      break;
    default:
      return false;
  }
  if (index === start) {
    // A line of its own may hold a name, or the end of one: "25 OH vitamin D", "24 horas".
    const isTime =
      next?.after === 'space' &&
      /^(?:h|hrs?|min(?:utes|utos|s)?)$/.test(next.plain) &&
      !rest.some(isSetOff);
    const opensName = isTime
      ? /^\d\d?$|^[1-3]\d0$/.test(token.plain)
      : runsOn(next) && /^\d\d?$/.test(token.plain);
    if (opensName && !rest.some(isNumeric)) return false;
    return !(hasOwnResult && (next?.kind === 'word' || OF_PROCEDURE.test(next?.plain ?? '')));
  }
  // "Ferritin (30-165) ug/L", but not "PTH (1-84)".
  const isBracketed = token.kind !== 'number' && token.line.plain[token.from - 1] === '(';
  if (isBracketed && next?.kind === 'unit' && !rest.some(isRange)) return true;
  if (isSetOff(token)) return !(runsOn(next) && /[a-z]{2}/.test(next?.plain ?? '') && hasOwnResult);
  const following = rest.find(({ kind }) => kind !== 'mark');
  if (following?.kind === 'unit' && following.after === 'space') {
    const isInName =
      OF_PROCEDURE.test(following.plain) && rest.some(({ kind }) => kind === 'number');
    const isOfName = token.line.plain[following.from - 1] === '(' && hasOwnResult;
    return !isInName && !isOfName && !(rest[1]?.kind === 'number' && isSetOff(rest[1]));
  }
  if (hasOwnResult || following?.kind === 'number') return false;
  if (next?.kind === 'limit' && next.after === 'colon') return false;
  if (token.kind === 'limit') return true;
  if (
    following?.kind === 'word' &&
    !(following.after !== 'space' && isKnown(nameOf(tokens.slice(start, index))))
  )
    return false;
  return !isKnown(nameOf(tokens.slice(start, index + 1)));
}

function tailStart(tokens: Token[], start: number): number {
  const last = Math.min(tokens.length, start + LONGEST_NAME);
  for (let index = start; index < last; index++) if (beginsTail(tokens, index, start)) return index;
  return tokens.length;
}

/** Whether another test begins at a token, after one that already has its result. */
function beginsEntry(tokens: Token[], index: number): boolean {
  const token = tokens[index];
  if (token?.kind !== 'word' || token.after === 'colon') return false;
  if (token.after === 'space' && tokens[index - 1]?.kind === 'word') return false;
  // A field of a list, whatever its result is: "Reaction: acid".
  const colon = tokens.findIndex(({ after }, at) => at > index && after !== 'space');
  const isField = token.after === 'cell' && tokens[colon]?.after === 'colon';
  if (isField && /word|finding/.test(tokens[colon]?.kind ?? ''))
    return canNameTest(nameOf(tokens.slice(index, colon)));
  const start = tailStart(tokens, index);
  const [value, ...others] = tokens
    .slice(start, start + 5)
    .filter(({ kind }) => kind !== 'mark' && kind !== 'result label');
  const before = tokens.slice(index, start).filter(({ kind }) => kind !== 'mark');
  if (!value || before.slice(1).some(({ after }) => after === 'cell')) return false;
  const name = nameOf(nameAmong(tokens.slice(index, start)));
  if (isKnown(name)) return isNumeric(value) || value.kind === 'finding';
  const isMeasured = value.kind === 'number' && /unit|range|limit/.test(others[0]?.kind ?? '');
  return token.after === 'cell' && isMeasured && canNameTest(name);
}

export function entriesOf(tokens: Token[]): Entry[] {
  const entries: Entry[] = [];
  for (let start = 0; start < tokens.length;) {
    const middle = tailStart(tokens, start);
    let end = Math.min(tokens.length, middle + 1);
    while (end < tokens.length && !beginsEntry(tokens, end)) end += 1;
    const head = tokens.slice(start, middle);
    // A sign that stands as near to the value as to the name marks the value.
    const isSign = /^[*↑↓▲▼]+$/.test(head.at(-1)?.plain ?? '') && tokens[middle]?.after === 'space';
    const name = nameAmong(isSign ? head.slice(0, -1) : head);
    // Cells after the name hold marks, ranges or results in words. A number there is a method's.
    const nameEnd = name.at(-1)?.from ?? -1;
    const kept = head.filter(({ from, kind }) => from > nameEnd && kind !== 'number');
    // A mark may stand in the margin, where a star more often points to a footnote.
    if (head[1] && head[1] === name[0] && IN_MARGIN.test(head[0]?.plain ?? ''))
      kept.unshift(...head.slice(0, 1));
    entries.push({ name, tail: [...kept, ...tokens.slice(middle, end)] });
    start = end;
  }
  return entries;
}
