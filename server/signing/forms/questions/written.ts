import { languageOf } from '@govproc/core/language';
import { hasFlag } from '../../pdf/boxes';
import { heightOf, widthOf } from '../../pdf/geometry';
import type { PdfFile } from '../../pdf/syntax/pdf-file';
import { labelOf, ownName, readWording, withoutAsides, type Wording } from '../reading/describe';
import { centreOf, onOneRow } from '../reading/print';
import type { Blank } from '../reading/read-blanks';
import { AMOUNT, CENTS, DATE_PARTS, EMAIL, IDENTIFIER } from '../reading/words';
import { cellsOf } from '../template-values';
import { dateFormatOf, spelledOutFormat, splitDateFormat } from './dates';
import { namesOf, type Question } from './question';

/** In points: the room for a dash or a slash between the parts of a number. */
const GAP = 26;
const LONGEST_PART = 7;

const isNextTo = (a: Blank, b: Blank, gap: number) =>
  a.page === b.page && onOneRow(a.box, b.box) && b.box[0] > a.box[0] && b.box[0] - a.box[2] < gap;

const saysTheSame = (a: Blank, b: Blank) =>
  withoutAsides(labelOf(a.wording).label) === withoutAsides(labelOf(b.wording).label);

function continuesNumber(a: Blank, b: Blank): boolean {
  const isShort = [a, b].every(({ field }) => (cellsOf(field) ?? Infinity) <= LONGEST_PART);
  if (!isShort || !isNextTo(a, b, GAP) || /\p{L}{2}/u.test(a.sheet.textBetween(a.box, b.box)))
    return false;
  if (saysTheSame(a, b)) return true;
  if (b.source === 'description') {
    const countsDigits = [a, b].every(({ field }) =>
      /digit|d[ií]gito|numbers/i.test(field.description),
    );
    return countsDigits && a.wording.item !== undefined && a.wording.item === b.wording.item;
  }
  const stem = ({ field }: Blank) => ownName(field.name).replace(/[\W\d_]+$/, '');
  if (b.source === 'name') return stem(a) === stem(b);
  return b.caption === a.caption || Math.abs((b.caption?.box[0] ?? 0) - b.box[0]) >= 8;
}

/** A second row of cells under the same caption, for a text that the first cannot hold. */
const continuesText = (a: Blank, b: Blank) =>
  a.page === b.page &&
  [a, b].every(({ field }) => hasFlag(field, 'comb') && (field.maxLength ?? 0) >= 12) &&
  Math.abs(a.box[0] - b.box[0]) < 4 &&
  Math.abs(a.box[1] - b.box[3]) < 6 &&
  /\b(line|l[ií]nea) [2-9]/i.test(b.field.description) &&
  saysTheSame(a, b);

/** Follows `continues` from a box for as long as another box carries it on. */
function chainFrom(first: Blank, nearby: Blank[], continues: (a: Blank, b: Blank) => boolean) {
  const chain: Question['blanks'] = [first];
  for (const blank of nearby) if (continues(chain.at(-1) ?? first, blank)) chain.push(blank);
  return chain;
}

/** A date in a sentence may have no words before it but "on" or "a". */
function inWords([{ wording }]: Question['blanks'], locale: string): Wording {
  const isBare = wording.sentences.join().length < 12;
  return isBare ? { sentences: [languageOf(locale) === 'es' ? 'Fecha' : 'Date'] } : wording;
}

/** The wording of a date's first box, less the name of its part. */
function dateWording([first, , last = first]: Question['blanks']): Wording {
  const isPart = (text: string) =>
    text.length < 14 && Object.values(DATE_PARTS).some((part) => part.test(text));
  const whole = [first.box[0], first.box[1], last.box[2], first.box[3] + 9] as const;
  const printed = readWording(first.sheet.questionOf([...whole])?.text ?? '');
  const sentences = first.wording.sentences.filter((sentence) => !isPart(sentence));
  if (sentences.length === 0) return printed.sentences.length > 0 ? printed : first.wording;
  return {
    ...first.wording,
    sentences: sentences.map((text) =>
      text.replace(/[\s,:-]+\(?(month|day|mes|d[ií]a|mm|dd)\)?$/i, ''),
    ),
  };
}

/** Whether the last two digits stand apart from a long row of cells, or after boxes of three. */
function endsInCents(blanks: Blank[]): boolean {
  const centres = blanks.map(({ box }) => centreOf(box));
  const gaps = centres.slice(1).map((centre, at) => centre - (centres[at] ?? 0));
  const lengths = blanks.map(({ field }) => cellsOf(field)).join('');
  const [before = 0, point = 0, after = 0] = gaps.slice(-3);
  return /^1{7,}$/.test(lengths) ? point > (before + after) / 2 + 1 : /^[1-3]3+2$/.test(lengths);
}

function splitQuestion(blanks: Question['blanks']): Question {
  const [{ wording }] = blanks;
  const into = namesOf(blanks);
  const digits = blanks.reduce((sum, { field }) => sum + (cellsOf(field) ?? 0), 0);
  const { field: last } = blanks.at(-1) ?? blanks[0];
  const saysCents =
    cellsOf(last) === 2 && CENTS.test(`${last.description} ${last.name.replace(/_/g, ' ')}`);
  const subject = withoutAsides(wording.sentences[0] ?? '');
  const mayBeAmount = (wording.item || AMOUNT.test(subject)) && !IDENTIFIER.test(subject);
  const decimals = saysCents || (mayBeAmount && endsInCents(blanks)) ? 2 : 0;
  if (digits > 15 || (!decimals && !AMOUNT.test(wording.sentences[0] ?? ''))) {
    const format = isEmail(wording) ? 'email' : undefined;
    return { blanks, wording, input: { type: 'text', max: digits, format }, fills: [{ into }] };
  }
  const max = (10 ** digits - 1) / 10 ** decimals;
  const input = { type: 'number', format: decimals ? 'money' : 'integer', min: 0, max } as const;
  const doubt = saysCents
    ? undefined
    : `Its boxes seem to hold an amount ${decimals ? 'with' : 'without'} cents.`;
  return { blanks, wording, input, fills: [{ into, decimals }], doubt };
}

function isEmail({ sentences }: Wording) {
  const subject = withoutAsides(sentences.at(-1) ?? '');
  return EMAIL.test(subject) && subject.length < 50 && !/\b(or|and|o|y)\b|[/?]/i.test(subject);
}

function singleQuestion(file: PdfFile, blank: Blank, locale: string): Question {
  const { field, wording } = blank;
  const question = { blanks: [blank] as Question['blanks'], wording };
  const multiline = hasFlag(field, 'multiline') && heightOf(blank.box) > 20;
  const isParagraph = multiline && heightOf(blank.box) * widthOf(blank.box) > 8000;
  const date = !isParagraph && dateFormatOf(file, blank, field.maxLength ?? Infinity, locale);
  if (date) {
    const doubt = date.isGuess
      ? `The form gives no date format, so it is ${date.format}.`
      : undefined;
    return {
      ...question,
      input: { type: 'date' },
      fills: [{ into: field.name, dateFormat: date.format }],
      doubt,
    };
  }
  const kind = isEmail(wording) ? { format: 'email' as const } : multiline ? { multiline } : {};
  return {
    ...question,
    input: { type: 'text', max: field.maxLength, ...kind },
    fills: [{ into: field.name }],
  };
}

/** Questions for text boxes, which come in reading order. */
export function writtenQuestions(file: PdfFile, blanks: Blank[], locale: string): Question[] {
  const used = new Set<Blank>();
  return blanks.flatMap((blank, at) => {
    if (used.has(blank)) return [];
    const nearby = blanks.slice(at + 1, at + 40).filter((other) => !used.has(other));
    const row = chainFrom(blank, nearby, (a, b) => isNextTo(a, b, 2 * GAP));
    const three: Question['blanks'] = [blank, ...row.slice(1, 3)];
    const dateFormat = splitDateFormat(three, locale);
    const parts = [continuesNumber, continuesText]
      .map((test) => chainFrom(blank, nearby, test))
      .find((chain) => chain.length > 1);
    const question: Question = dateFormat
      ? {
          blanks: three,
          wording: spelledOutFormat(three) ? inWords(three, locale) : dateWording(three),
          input: { type: 'date' },
          fills: [{ into: namesOf(three), dateFormat }],
        }
      : parts
        ? splitQuestion(parts)
        : singleQuestion(file, blank, locale);
    for (const part of question.blanks) used.add(part);
    return question;
  });
}
