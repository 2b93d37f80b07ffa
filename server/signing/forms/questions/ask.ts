import type { Fill } from '@govproc/core/catalog';
import type { FieldDef } from '@govproc/core/forms';
import { languageOf } from '@govproc/core/language';
import { hasFlag } from '../../pdf/boxes';
import type { PdfFile } from '../../pdf/syntax/pdf-file';
import { labelOf, readWording, shortened } from '../reading/describe';
import { onOneRow } from '../reading/print';
import type { Blank } from '../reading/read-blanks';
import { DATE, PARTICULARS, THIRD_PARTY } from '../reading/words';
import { seemsAnothers } from '../signature-boxes';
import { listQuestion, radioQuestion, tickQuestions } from './choices';
import { distinct, type Question } from './question';
import { writtenQuestions } from './written';

/** A question as a procedure holds it. */
export interface Asked extends Pick<Question, 'blanks' | 'doubt'> {
  field: FieldDef;
  fills: Fill[];
  isAnothers: boolean;
}

const WORDS = {
  en: {
    yes: 'Yes',
    page: 'Page',
    row: 'row',
    line: 'line',
    box: 'Box without a label',
    parts: 'Type it without spaces or dashes. Characters:',
    another: 'This part seems to be for someone else.',
  },
  es: {
    yes: 'Sí',
    page: 'Página',
    row: 'fila',
    line: 'línea',
    box: 'Casilla sin título',
    parts: 'Escríbalo sin espacios ni guiones. Caracteres:',
    another: 'Esta parte parece ser para otra persona.',
  },
};
/** In points: further down a page, the same number is another item's. */
const MAX_ITEM_GAP = 80;
const PLAIN_KEY = /^[a-z][a-z\d_-]{0,59}$/i;

function keyFor({ blanks }: Question, label: string): string {
  const { name } = blanks[0].field;
  if (blanks.length === 1 && PLAIN_KEY.test(name)) return name;
  const words =
    label
      .normalize('NFD')
      .replace(/[\p{M}'’]/gu, '')
      .toLowerCase()
      .match(/[a-z\d]+/g) ?? [];
  return words
    .join('_')
    .slice(0, 50)
    .replace(/^(?![a-z])/, 'q')
    .replace(/_$/, '');
}

/** Reading order, but what the form numbers as one item stays together. */
function arrange(questions: Question[], blanks: Blank[]): Question[] {
  const places = new Map(blanks.map((blank, at) => [blank, at]));
  const placeOf = (question: Question) => places.get(question.blanks[0]) ?? 0;
  const items = new Map<unknown, Question[]>();
  for (const question of questions.toSorted((a, b) => placeOf(a) - placeOf(b))) {
    const [{ page, box, section }] = question.blanks;
    const { item, sentences } = question.wording;
    const numbered = `${page.index} ${section} ${item}`;
    // The rows of a table repeat one wording, and are answered row by row.
    const isRow = items
      .get(numbered)
      ?.some(({ wording }) => wording.sentences.join() === sentences.join());
    const last = items.get(numbered)?.at(-1)?.blanks[0];
    const isFar = last && last.box[1] - box[3] > MAX_ITEM_GAP;
    const key = item && !isRow && !isFar ? numbered : question;
    items.set(key, [...(items.get(key) ?? []), question]);
  }
  const runs: Question[][] = [];
  for (const question of [...items.values()].flat()) {
    const run = runs.at(-1);
    const isSibling = (other: Question) =>
      parseInt(other.wording.item ?? '') === parseInt(question.wording.item ?? '') &&
      other.wording.sentences.join() !== question.wording.sentences.join();
    if (run?.every(isSibling)) run.push(question);
    else runs.push([question]);
  }
  // 4B may start a line higher than 4A, which stands beside it.
  return runs.flatMap((run) =>
    run.sort((a, b) => (a.wording.item ?? '').localeCompare(b.wording.item ?? '')),
  );
}

/** Where a label repeats down a table or over several lines, its row tells the boxes apart. */
function withRows<Named extends { first: Blank; label: string; section: string }>(
  named: Named[],
  words: Record<'row' | 'line', string>,
): Named[] {
  const twins = new Map<string, Named[]>();
  const keyOf = ({ section, label }: Named) => `${section}\n${label}`;
  for (const one of named) twins.set(keyOf(one), [...(twins.get(keyOf(one)) ?? []), one]);
  const settingOf = ({ first }: Named) => first.sheet.settingOf(first.box);
  const rowOf = (one: Named) => {
    const { own } = settingOf(one);
    return own?.side === 'left' && readWording(own.caption.text).sentences[0];
  };
  return named.map((one) => {
    const alike = twins.get(keyOf(one)) ?? [];
    const { depth, isInTable } = settingOf(one);
    if (alike.length < 2 || one.first.field.kind === 'button') return one;
    const row = alike.length < 50 && rowOf(one);
    const isOwn = row && !alike.some((twin) => twin !== one && rowOf(twin) === row);
    if (isOwn && !one.label.includes(row.slice(0, 12)))
      return { ...one, label: `${shortened(one.label, 42)}: ${shortened(row, 36)}` };
    if (depth === 1 || alike.some((twin) => twin !== one && settingOf(twin).depth === depth))
      return one;
    return {
      ...one,
      label: `${one.label} (${words[isInTable ? 'row' : 'line']} ${depth})`,
    };
  });
}

function doubtOf({ doubt, wording, blanks: [{ source, caption, field }] }: Question) {
  if (doubt) return doubt;
  if (source === 'nothing' && wording.sentences.length === 0) return 'Nothing says what it asks.';
  if (source === 'name' && field.kind !== 'button')
    return 'Its label is made from the name of its box.';
  const printed = readWording(caption?.text ?? '').item;
  const disagrees =
    field.kind === 'text' &&
    printed &&
    wording.item &&
    parseInt(printed) !== parseInt(wording.item);
  return disagrees
    ? `Its description may be another box’s: item ${printed} is printed beside it.`
    : undefined;
}

/** Whether a box stands to the right of a signature box, as its date does. */
export const isBeside = (signature: Blank, { page, box }: Blank) =>
  page === signature.page && onOneRow(box, signature.box) && box[0] > signature.box[0];

/** The questions for those of a form's boxes that `isOpen` takes, in reading order. */
export function askFor(
  file: PdfFile,
  all: Blank[],
  locale: string,
  isOpen: (blank: Blank) => boolean,
): Asked[] {
  const words = WORDS[languageOf(locale)];
  const blanks = all.filter(
    (blank) => !blank.isForSignature && !hasFlag(blank.field, 'readOnly') && isOpen(blank),
  );
  const ofKind = (kind: string) => blanks.filter(({ field }) => field.kind === kind);
  const isRadio = ({ field: { widgets } }: Blank) =>
    widgets.some(({ state }) => state !== widgets[0].state);
  const questions = arrange(
    [
      ...writtenQuestions(file, ofKind('text'), locale),
      ...ofKind('list').map(listQuestion),
      ...ofKind('button').filter(isRadio).map(radioQuestion),
      ...tickQuestions(
        ofKind('button').filter((blank) => !isRadio(blank)),
        words.yes,
      ),
    ],
    blanks,
  );

  const othersBoxes = all.filter((blank) => blank.isForSignature && seemsAnothers(blank));
  const named = questions.map((question) => {
    const [first] = question.blanks;
    const { label, hint } =
      question.wording.sentences.length > 0 ? labelOf(question.wording) : { label: words.box };
    const section = first.section ?? `${words.page} ${first.page.index + 1}`;
    return { question, first, label: label.replace(`${section}: `, ''), hint, section };
  });
  const labels = distinct(
    withRows(named, words).map(({ section, label }) => `${section}\n${label}`),
  );
  const keys = distinct(named.map(({ question, label }) => keyFor(question, label)));
  return named.map(({ question, first, label, hint, section }, at) => {
    const key = (keys[at] ?? '').replace(/ \((\d+)\)$/, '--$1');
    const isAnothers =
      first.isForOffice ||
      THIRD_PARTY.test(section) ||
      (THIRD_PARTY.test(label) && PARTICULARS.test(label) && label.length < 60) ||
      (DATE.test(label) && othersBoxes.some((box) => isBeside(box, first)));
    const lengths = question.blanks.map(({ field }) => field.maxLength ?? Infinity);
    const parts =
      question.input.type === 'text' && lengths.length > 1 && Math.max(...lengths) < 10 && lengths;
    const field: FieldDef = {
      key,
      label: labels[at]?.split('\n')[1] ?? label,
      ...question.input,
      required: !isAnothers && question.blanks.every((blank) => hasFlag(blank.field, 'required')),
      hint:
        [isAnothers && words.another, hint, parts && `${words.parts} ${parts.join(' + ')}.`]
          .filter(Boolean)
          .join(' ') || undefined,
      section,
    };
    const fills = question.fills.map((fill) => ({ answer: key, ...fill }));
    return { field, fills, blanks: question.blanks, isAnothers, doubt: doubtOf(question) };
  });
}
