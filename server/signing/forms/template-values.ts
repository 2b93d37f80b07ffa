import type { Fill } from '@govproc/core/catalog';
import {
  entryPath,
  own,
  showAnswer,
  type Answer,
  type Answers,
  type Entry,
  type FieldDef,
  type Form,
} from '@govproc/core/forms';
import { graphemesOf, wrap } from '../../platform/pdf/runs';
import type { FormBox } from '../pdf/boxes';
import { PADDING, USUAL_SIZE } from '../pdf/fill/fit-text';
import { widthOf } from '../pdf/geometry';
import type { FieldValues } from '../pdf/types';
import type { Facts } from './signer-fills';

/** In points: a box this narrow with no stated length holds one letter. */
const ONE_LETTER = 20;
const DATE_TOKENS = ['DD', 'MM', 'YYYY'];

export const cellsOf = ({ maxLength, widgets }: FormBox) =>
  maxLength ?? (widthOf(widgets[0].box) < ONE_LETTER ? 1 : undefined);

export function usualDateFormat(locale: string): string {
  const tokens: Record<string, string> = { day: 'DD', month: 'MM', year: 'YYYY' };
  const parts = new Intl.DateTimeFormat(locale).formatToParts(0);
  return parts.flatMap(({ type }) => tokens[type] ?? []).join('/');
}

function formatDay(day: string, format: string): string {
  const [YYYY = '', MM = '', DD = ''] = day.split('-');
  const parts: Record<string, string> = { YYYY, YY: YYYY.slice(2), MM, DD };
  return format.replace(/YYYY|YY|MM|DD/g, (token) => parts[token] ?? token);
}

/** Each box takes what it holds, and the last one takes the rest. */
function spread(text: string, boxes: FormBox[]): string[] {
  const isRuled = boxes.every(cellsOf);
  // The form prints the dashes between the parts of a number itself.
  let rest =
    isRuled && boxes.length > 1 && /^[\d(][\d ()/-]*$/.test(text) ? text.replace(/\D/g, '') : text;
  return boxes.map((box, at) => {
    if (at === boxes.length - 1) return rest;
    const cells = cellsOf(box);
    const ems = (widthOf(box.widgets[0].box) - 2 * PADDING) / USUAL_SIZE;
    const letters =
      cells ?? graphemesOf(wrap(rest.split('\n')[0] ?? '', 'regular', ems)[0] ?? '').length;
    const part = graphemesOf(rest).slice(0, letters).join('');
    rest = cells ? rest.slice(part.length) : rest.slice(part.length).trimStart();
    return part;
  });
}

/** From the right, as amounts are written. The first box takes the rest. */
function spreadNumber(digits: string, boxes: FormBox[]): string[] {
  return spread([...digits].reverse().join('') + ' ', boxes.toReversed())
    .map((part) => [...part.trim()].reverse().join(''))
    .reverse();
}

interface Source {
  answer: Answer | undefined;
  field?: FieldDef;
  isDate: boolean;
}

function textsFor(
  fill: Fill,
  { answer, field, isDate }: Source,
  boxes: FormBox[],
  locale: string,
): FieldValues[string][] {
  if (answer === undefined) return [];
  if (fill.option) {
    const isChosen = [answer].flat().includes(fill.option);
    return isChosen ? boxes.map(({ kind }) => (kind === 'text' ? 'X' : (fill.state ?? true))) : [];
  }
  if (isDate) {
    const written = formatDay(String(answer), fill.dateFormat ?? usualDateFormat(locale));
    const parts = written.split(/\D/);
    return parts.length === boxes.length ? parts : spread(written, boxes);
  }
  const { decimals } = fill;
  if (
    typeof answer === 'number' &&
    decimals !== undefined &&
    Number(answer.toFixed(decimals)) === answer
  ) {
    return boxes.length > 1
      ? spreadNumber(answer.toFixed(decimals).replace('.', ''), boxes)
      : [answer.toFixed(decimals)];
  }
  const [only] = boxes;
  if (only?.kind === 'button' && field?.options?.length === 1) return [true];
  if (only && only.kind !== 'text') return [answer];
  return spread(
    typeof answer === 'number' && field
      ? showAnswer(field, answer, locale)
      : [answer].flat().join(', '),
    boxes,
  );
}

interface Written extends Omit<Source, 'field'> {
  path: string;
  fill: Fill;
  texts: FieldValues[string][];
}

/** A box can lose an answer to a later fill, and a date format can leave a part out. */
function shownInFull(written: Written[], values: Map<string, FieldValues[string]>): Set<string> {
  const missing = new Map<string, Set<unknown>>();
  for (const { path, fill, answer, isDate, texts } of written) {
    const left = missing.get(path) ?? new Set<unknown>(isDate ? DATE_TOKENS : [answer].flat());
    missing.set(path, left);
    const names = [fill.into].flat();
    if (texts.some((text, at) => values.get(names[at] ?? '') !== text)) continue;
    if (fill.option) left.delete(fill.option);
    else if (!isDate || !fill.dateFormat) left.clear();
    else for (const token of DATE_TOKENS) if (fill.dateFormat.includes(token)) left.delete(token);
  }
  return new Set([...missing].flatMap(([path, left]) => (left.size === 0 ? path : [])));
}

/**
 * What goes into each box that `fills` name, blank ones included, and the paths of the answers
 * that the form then shows in full.
 */
export function templateValues(
  fills: Fill[],
  allBoxes: FormBox[],
  {
    form,
    answers,
    facts = {},
    locale,
  }: { form: Form; answers: Answers; facts?: Facts; locale: string },
) {
  const boxes = new Map(allBoxes.map((box) => [box.name, box]));
  const fields = new Map(form.fields.map((field) => [field.key, field]));
  const values = new Map<string, FieldValues[string]>();
  const written: Written[] = [];
  for (const fill of fills) {
    const { answer: key, value, entry = 1 } = fill;
    const field = key ? fields.get(key) : undefined;
    const entries = field?.group
      ? (own(answers, field.group) as Entry[] | undefined)
      : [answers as Entry];
    const answer = value ? (facts[value] ?? undefined) : own(entries?.[entry - 1] ?? {}, key ?? '');
    const names = [fill.into].flat();
    const isDate = value === 'signingDate' || field?.type === 'date';
    const texts = textsFor(
      fill,
      { answer, field, isDate },
      names.flatMap((name) => boxes.get(name) ?? []),
      locale,
    );
    // Several options share a radio field, and those not chosen must not clear it.
    names.forEach((name, at) => values.set(name, texts[at] ?? values.get(name) ?? ''));
    if (!field || answer === undefined) continue;
    const path = field.group ? entryPath(field.group, entry - 1, field.key) : field.key;
    written.push({ path, fill, answer, isDate, texts });
  }
  return { values: Object.fromEntries(values), shown: shownInFull(written, values) };
}
