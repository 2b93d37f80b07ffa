import type { ExtractedStudy } from '@govproc/core/extraction';
import { best } from '../pages/word';
import {
  apart,
  cellsOf,
  confidenceIn,
  type Line,
  plainIn,
  type Span,
  spansMatching,
} from './lines';
import {
  DATE,
  DATE_ORDERS,
  type DateOrder,
  type DateReadings,
  daysOf,
  readingsOf,
} from './printed-dates';
import { anyOf, PREVIOUS } from './vocabulary';

const BIRTH = anyOf('birth|(?<![a-z])d\\.?[o0]\\.?b|born|naci|(?<![a-z])nac(?![a-z])|f\\. n\\.');
const RESULTS_OF = 'results? (?:from|of|for)|resultados? del(?![a-z])';
/** Patient portals head a panel with its state and, in brackets, the time of its sample. */
const PANEL_STATE = /- (?:final|edited|preliminary) result ?\($/;
const SAYS_BIRTH = new RegExp(BIRTH);
/** The first pattern that fits a date's label says what the date is. */
const LABELS = {
  other: `${BIRTH}|${PREVIOUS}|lmp|fum|menses|period|next|proxim|expir|venc|vigen`,
  collected: `coll?ect|coll(?![a-z])|drawn?|taken|sampl(?:ed|ing)|(?:sample|specimen) date|date of (?:sample|specimen)|obtained
    (?<!sin)toma|extrac|recolec|recogida|obtencion|muestreo|(?:fecha|f\\.) (?:de )?(?:la )?muestra`,
  issued: `report|print|impres|emisi|emitid|informe|issued|releas|generat|generad|valida|approv|authori[sz]|autoriz|creat
    entrega|(?!${RESULTS_OF})result|verif|sign|firma|final|complet|salida|edicion|updat|revis`,
  received: `receiv|receipt|recep|recib|regist|ingreso|admisi|atencion|entrada|service|visit|accession`,
  ordered: `order|orden|request|solicit|peticion`,
  plain: `(?<![a-z])(?:dated?|fecha)|tested|performed|realiza|${RESULTS_OF}`,
};
type Kind = keyof typeof LABELS | 'bare';
const PATTERNS = Object.entries(LABELS).map(([kind, words]) => ({
  kind: kind as Kind,
  pattern: new RegExp(anyOf(words)),
}));
/** What stands for the day of collection, best first. The day of printing never does. */
const STAND_INS: Kind[] = ['collected', 'received', 'plain', 'ordered', 'bare'];
const DATES = new RegExp(String.raw`(?<![\d/]|\d[.,-])(?:${DATE})`, 'g');
const DAY_MS = 86_400_000;
/** Results follow their sample within this many days, all but always. */
const TURNAROUND = 21;
/** The dates that head one study may be this far apart, as those of its blood and its stool. */
const ONE_VISIT_MS = 7 * DAY_MS;

export interface PrintedDate extends Span {
  kind: Kind;
  isBirth: boolean;
  readings: DateReadings;
}

export const kindOf = (label: string): Kind | undefined =>
  PANEL_STATE.test(label) ? 'plain' : PATTERNS.find(({ pattern }) => pattern.test(label))?.kind;

function findDates(lines: Line[]): PrintedDate[] {
  return lines.flatMap((line, index) =>
    (/\d\d/.test(line.plain) ? spansMatching(line, DATES) : []).flatMap((span, nth, all) => {
      const readings = readingsOf(plainIn(span));
      if (daysOf(readings).length === 0) return [];
      const before = line.plain.slice(all[nth - 1]?.to ?? 0, span.from);
      const beside = labelIn(before);
      const label = kindOf(beside)
        ? beside
        : labelAbove(span, lines.slice(Math.max(0, index - 3), index));
      const kind = kindOf(label) ?? 'bare';
      return Object.assign(span, { readings, kind, isBirth: SAYS_BIRTH.test(label) });
    }),
  );
}

/** The last field's label in the text before a date, skipping a time of day. */
function labelIn(before: string): string {
  const fields = before.replace(/\d\d?:\d\d(:\d\d)? ?([ap]m)?/g, '').split(/[\t:·;]/);
  return (fields.findLast((field) => /[a-z].*[a-z]/.test(field)) ?? '').slice(-40);
}

function labelAbove(date: Span, above: Line[]): string {
  const cell = above
    .filter(({ page, y, size, plain }, index) => {
      // The titles of a padded table stand further from their values than a label does.
      const isHeader = index === above.length - 1 && plain.includes('\t') && !/\d/.test(plain);
      return page === date.line.page && date.line.y - y < (isHeader ? 4.5 : 2.6) * size;
    })
    .flatMap(cellsOf)
    .findLast((candidate) => apart(candidate, date) < 0);
  const label = cell ? plainIn(cell) : '';
  if (/^(current|actual|result(ado)?s?)( [a-z]+)?$/.test(label)) return 'date';
  return /\d|: ?\S/.test(label) || label.length > 40 ? '' : label;
}

/** The order of day and month, if the report's own dates show it. */
function orderOf(dates: PrintedDate[]): DateOrder | undefined {
  const only = (fits: (order: DateOrder) => boolean) =>
    DATE_ORDERS.filter(fits).length === 1 ? DATE_ORDERS.find(fits) : undefined;
  const sampled = sampleDates(dates)[0];
  const followsSoon = (order: DateOrder) =>
    dates.some(({ kind, readings }) => {
      const wait = Date.parse(readings[order] ?? '') - Date.parse(sampled?.readings[order] ?? '');
      const tells = kind !== 'other' && (wait > 0 || daysOf(readings).length === 1);
      return tells && wait >= 0 && wait <= TURNAROUND * DAY_MS;
    });
  const isStated = (order: DateOrder) =>
    dates.some(({ line }) =>
      (order === 'day first' ? /dd[-/.]mm/ : /mm[-/.]dd[-/.]/).test(line.plain),
    );
  return (
    only((order) => dates.every(({ readings }) => readings[order])) ??
    only(isStated) ??
    only(followsSoon)
  );
}

/** The dates that best stand for the day of collection. */
export function sampleDates(dates: PrintedDate[]): PrintedDate[] {
  const kind = STAND_INS.find((wanted) => dates.some((date) => date.kind === wanted));
  const found = dates.filter((date) => date.kind === kind);
  if (kind !== 'bare') return found;
  // With no label, a date may be a birthday or the day of printing.
  if (dates.some((date) => date.kind === 'issued')) return [];
  return found.filter(({ readings }) => daysOf(readings).every((day) => day > '2010'));
}

export type Calendar = ReturnType<typeof calendarOf>;

/** The dates on some lines, each read in the light of the others. */
export function calendarOf(lines: Line[]) {
  const dates = findDates(lines);
  const order = orderOf(dates);
  const byLine = new Map<Line, PrintedDate[]>(dates.map(({ line }) => [line, []]));
  for (const date of dates) byLine.get(date.line)?.push(date);

  function possibleDays({ readings }: PrintedDate): string[] {
    const settled = order && readings[order];
    return settled ? [settled] : daysOf(readings);
  }
  const timeOf = (date: PrintedDate) => Date.parse(possibleDays(date)[0] ?? '');
  return {
    dates,
    possibleDays,
    timeOf,
    datesOn: (line: Line) => byLine.get(line) ?? [],
    areOneVisit: (a: PrintedDate, b: PrintedDate) =>
      Math.abs(timeOf(a) - timeOf(b)) <= ONE_VISIT_MS,
  };
}

export type StudyDate = Pick<ExtractedStudy, 'date' | 'dateChoices' | 'dateDoubt'>;

/** The day that some dates agree on, or else what it may be. */
export function collectionDate(printed: PrintedDate[], calendar: Calendar): StudyDate {
  const { possibleDays } = calendar;
  const sameDay = (a: PrintedDate, b: PrintedDate) => possibleDays(a)[0] === possibleDays(b)[0];
  const candidates = printed.slice(0, 100);
  const chosen = best(candidates, (a) => candidates.filter((b) => sameDay(a, b)).length);
  if (!chosen) {
    const issued = calendar.dates.find(({ kind }) => kind === 'issued');
    return { date: null, dateChoices: issued ? possibleDays(issued) : [], dateDoubt: null };
  }

  const rivals = candidates.filter((date) => !calendar.areOneVisit(date, chosen));
  const days = [...new Set([chosen, ...rivals].flatMap(possibleDays))];
  const isLegible = candidates.some(
    (date) => sameDay(date, chosen) && confidenceIn(date, /\d/) > 0.7,
  );
  if (days.length === 1 && isLegible)
    return { date: days[0] ?? null, dateChoices: [], dateDoubt: null };
  const isOrderOpen = rivals.length === 0 && days.length === 2;
  return { date: null, dateChoices: days.slice(0, 4), dateDoubt: isOrderOpen ? 'order' : null };
}
