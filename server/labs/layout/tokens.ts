import { recogniseUnit } from '@govproc/core/analytes';
import { numberOf } from '@govproc/core/forms';
import { apart, type Line, type Span, spanOf } from './lines';
import { DATE } from './printed-dates';
import * as words from './vocabulary';

export type TokenKind =
  | 'date'
  | 'age'
  | 'range'
  | 'limit'
  | 'number'
  | 'unit'
  | 'mark'
  | 'finding'
  | 'range label'
  | 'result label'
  | 'word';

export interface Token extends Span {
  kind: TokenKind;
  plain: string;
  /** The numbers as printed. A limit such as `<5` has only one end. */
  low?: string;
  high?: string;
  /** What parts it from the token before: a cell's edge, a colon, a comma or a mere space. */
  after: 'cell' | 'colon' | 'comma' | 'space';
}

/** A printed number, with any of the marks that group digits or set off decimals. */
const NUMBER = String.raw`(?:\d{1,3}(?: \d{3})?(?: 000(?![\d.,])| \d00(?= ?/))|\d{1,15}(?:[.,'’]\d{1,17}){0,4}|[.,]\d{1,17})`;
const SIGNED = `[-+]?${NUMBER}`;
const END = String.raw`(?![\d]|[.,]\d)`;
const WORD_END = String.raw`(?![a-z\d]|[-/][a-z])`;
// A dash with a whole range after it is an empty cell or a minus sign.
const RANGE = String.raw`(?:(?:desde|de|entre|from|between) ?|(?:>=?|≥) ?(?=[\d.,]+ ?(?:-|to|a|y|and) ?[<≤]))?(?<low>${SIGNED})(?: ?%)?(?:\s*(?:--?|~|to|(?<=de ?[\d.,]+\s*)hasta)\s*| ?(?:al?|y|and) ?|\s+a\s+(?=\S+(?:\s+\D\S*)?$))(?:(?<!\t)(?:<=?|≤) ?)?(?<high>${SIGNED})${END}(?! ?- ?\+?\d+(?![\d/]))`;
/** As in "10 IU/mL or greater". */
const INNER_UNIT = ' ?(?:(?:%|percent|[a-zµμ]+/[a-z]+) )?';
const LIMITS = [
  String.raw`${words.BELOW}\s*(?<high>${SIGNED})${END}`,
  String.raw`${words.ABOVE}\s*(?<low>${SIGNED})${END}`,
  `(?<low>${NUMBER})${INNER_UNIT}${words.OR_MORE}`,
  `(?<high>${NUMBER})${INNER_UNIT}${words.OR_LESS}`,
];

type Rule = [TokenKind, RegExp];
const rule = (kind: TokenKind, pattern: string): Rule => [kind, new RegExp(pattern, 'y')];

const NUMERIC_RULES = [
  rule('date', `(?:${DATE})`),
  rule('finding', String.raw`[<>]? ?1 ?[:/] ?\d{1,4}(?![\d:/]| ?[ap]m)`),
  rule(
    'date',
    String.raw`\d\d?:\d\d(?::\d\d)?(?: ?[ap]\.? ?m\b\.?)?(?: (?:[ecmp][ds]?t|utc|gmt)\b)?`,
  ),
  rule('range', RANGE),
  ...LIMITS.map((limit) => rule('limit', limit)),
  rule('number', String.raw`(?<low>${SIGNED})${END}(?!\+)`),
];
const WORD_RULES = [
  rule('range label', `${words.RANGE_LABEL}(?![a-z])`),
  rule('result label', `${words.RESULT_LABEL}(?=\\s*(?:[:=<>\\d]|$))`),
  rule('finding', words.RESULT_IN_WORDS + WORD_END),
  rule('mark', `[*↑↓▲▼]+|${words.MARK}${WORD_END}`),
  // OCR joins a name to its value, and a tier to its limit.
  rule('word', String.raw`[a-z]{4,}(?=\d[\d.,]*(?:[a-zμµ]{1,4}/|%))|[^\s:;=<>≤≥()[\]]+|\S`),
];
const SEPARATOR = /(?:[\s:;()[\]{}•·■-◿✀-➿](?<![▲▼])|=(?![<>])|[-,.](?![\d.]))*/y;
const AGE = new RegExp(` ?${words.AGE_UNIT}(?![a-z])`, 'y');
const NEAR_DIGIT = /[^\d\t]{0,26}\t?\d/y;
const GLUED_MARK = /(?:hh?|ll?|high|low|a)(?![a-z\d-])/y;
/** A unit may end the cell of a name, where "P/C" or "A/G" is still a part of the name. */
const ENDS_CELL = /(?:x ?)?(?:[^\s/]*(?:[a-zµμ\d³⁶⁹U]|UI))?\/\S+(?: m[2²])?(?=\t|$)/y;
/** Anywhere but right after a result, CL is chloride. */
const CRITICAL = /(?<=\d )C[HL](?=[\t*]|$)/y;
const UNIT_PIECES = /(?=10|\D)(?:(?<=10)\(\d\d?\)|[^\s;:()[\]])+(?: [^\s;:()[\]<>]+){0,4}/y;
/** Units that the table of conversions has no use for, by name or by shape. */
const OTHER_UNIT =
  /^(?:[gma]pl|[aer]u|ua|coi|ai|[ui]{1,2}|units?|unidades|[mnpuµμ]?(?:g|mol|eq|[il]?u)(?:\/|[il1]?[dm]?l)?|score|x ?10[\^e]?\d+ [a-z]+\/[dm]?l|(?:x ?)?e\d\d?\/l|\/ ?100 ?(?:wbcs?|leuc[a-z]*|cells)|(?!(?:n\/a|h\/l|ag\/a[bc]|a[bc]\/ag|ig[agm]\/ig[agm])$)[a-zµμ%x*^\d.]{0,8}[a-z%\d³⁶⁹](?:\/[\d.,]*[a-zµμ][a-zµμ\d.,^²³]{0,8}){1,2})$/;

function matchAt(pattern: RegExp, text: string, at: number) {
  pattern.lastIndex = at;
  return pattern.exec(text);
}

/** Where the longest unit that begins at an offset ends. */
function unitEnd({ plain, text }: Line, at: number, anyShape: boolean): number | undefined {
  const pieces = matchAt(UNIT_PIECES, plain, at)?.[0] ?? '';
  for (let length = pieces.length; length > 0; length = pieces.lastIndexOf(' ', length - 1)) {
    const candidate = pieces.slice(0, length).replace(/[,.* ]+$/, '');
    if (candidate.length > 28 || /^[\d.,]*$|^1000?(?: |$)/.test(candidate)) continue;
    const end = at + candidate.length;
    if (recogniseUnit(text.slice(at, end)) || (anyShape && OTHER_UNIT.test(candidate))) return end;
  }
  return undefined;
}

export const isRange = ({ kind }: Token) => kind === 'range' || kind === 'limit';
export const isNumeric = (token: Token) => token.kind === 'number' || isRange(token);

type Found = Pick<Token, 'kind' | 'to' | 'low' | 'high'>;

/** Whether "149   -14" is a result and its change since the last visit, rather than a range. */
function isChange(line: Line, at: number, { 0: text, groups }: RegExpExecArray): boolean {
  const tab = text.search(/\t-[\d.,]/);
  if (tab < 0) return false;
  const gap = apart(spanOf(line, at, at + tab), spanOf(line, at + tab + 1, at + text.length));
  return (
    gap > 2 * line.size || numberOf(groups?.low ?? '', '.') >= numberOf(groups?.high ?? '', '.')
  );
}

function numericAt(line: Line, at: number): Found | undefined {
  const { plain } = line;
  if (!matchAt(NEAR_DIGIT, plain, at)) return undefined;
  for (const [kind, pattern] of NUMERIC_RULES) {
    const match = matchAt(pattern, plain, at);
    if (!match) continue;
    const to = at + match[0].length;
    if (!match.groups) return { kind, to };
    if (kind === 'range' && isChange(line, at, match)) continue;
    const age = matchAt(AGE, plain, to);
    if (age) return { ...match.groups, kind: 'age', to: to + age[0].length };
    // Digits that run on into letters are part of a name: 25-OH, 24h.
    const runsOn = /^(?:-?[a-z]|[-/]\d)/.test(plain.slice(to, to + 2));
    const isMarked = !/^(2|12|24)h/.test(line.text.slice(at)) && matchAt(GLUED_MARK, plain, to);
    if (!runsOn || isMarked || unitEnd(line, to, true)) return { ...match.groups, kind, to };
  }
  return undefined;
}

function unitAt(
  line: Line,
  at: number,
  after: Token['after'],
  earlier: Token[],
): Found | undefined {
  const last = earlier.at(earlier.at(-1)?.kind === 'mark' ? -2 : -1);
  const followsNumber = last !== undefined && isNumeric(last);
  const isBracketed = /[([]/.test(line.plain.charAt(at - 1));
  const mayFollow = followsNumber || last?.kind === 'finding';
  const isInText = !mayFollow && after === 'space' && !isBracketed;
  if (isInText && !matchAt(ENDS_CELL, line.text, at)) return undefined;
  const to = unitEnd(line, at, followsNumber);
  if (to === undefined) return undefined;
  // 103/µL is a unit that lost its raised 3 only if a number came before it.
  if (!followsNumber && /^\d+ ?\//.test(line.plain.slice(at, to))) return undefined;
  const standsAlone = /^(?:$|\.?\t|[)\]]| [\d<>([])/.test(line.plain.slice(to, to + 2));
  const startsName = after === 'cell' && /^[a-z%]+\.? [a-z]{2}/.test(line.plain.slice(at, to + 4));
  return standsAlone || (followsNumber && !startsName) ? { kind: 'unit', to } : undefined;
}

function wordAt({ plain, text }: Line, at: number): Found {
  if (matchAt(CRITICAL, text, at)) return { kind: 'mark', to: at + 2 };
  for (const [kind, pattern] of WORD_RULES) {
    const match = matchAt(pattern, plain, at);
    if (match) return { kind, to: at + match[0].length };
  }
  return { kind: 'word', to: at + 1 };
}

function separatorKind(gap: string, earlier: Token[]): Token['after'] {
  const last = earlier.at(-1);
  if (!last || gap.includes('\t')) return 'cell';
  if (/[:=]/.test(gap)) return 'colon';
  // A value still opens its cell when an H or an arrow stands before it.
  const isSign =
    last.kind === 'mark' &&
    last.plain.length <= 2 &&
    (earlier.length > 1 || !/[a-z]/.test(last.plain));
  if (isSign && /[\d<>]/.test(last.line.plain.charAt(last.to + gap.length))) return last.after;
  return /[,;.•·]| - /.test(gap) ? 'comma' : 'space';
}

export function tokensOf(line: Line): Token[] {
  const tokens: Token[] = [];
  for (let at = 0; ;) {
    const gap = matchAt(SEPARATOR, line.plain, at)?.[0] ?? '';
    at += gap.length;
    if (at >= line.plain.length) return tokens;
    const after = separatorKind(gap, tokens);
    const found = unitAt(line, at, after, tokens) ?? numericAt(line, at) ?? wordAt(line, at);
    const { kind, to, low, high } = found;
    const { left, right } = spanOf(line, at, to);
    const plain = line.plain.slice(at, to);
    tokens.push({ line, from: at, to, left, right, kind, low, high, after, plain });
    at = to;
  }
}

/** The text that a run of tokens covers, with the brackets that belong to it. */
export function textOf(tokens: Token[]): string {
  const [first, last] = [tokens[0], tokens.at(-1)];
  if (!first || !last) return '';
  const { text } = first.line;
  const from = /[([]/.test(text.charAt(first.from - 1)) ? first.from - 1 : first.from;
  const closing = /^\.? ?[)\]]+/.exec(text.slice(last.to, last.to + 4))?.[0] ?? '';
  return (text.slice(from, last.to) + closing).replace(/\s+/g, ' ');
}

/** Splits tokens where a new cell begins. */
export function byCell(tokens: Token[]): Token[][] {
  const cells: Token[][] = [];
  for (const token of tokens) {
    if (token.after === 'cell' || cells.length === 0) cells.push([]);
    cells.at(-1)?.push(token);
  }
  return cells;
}
