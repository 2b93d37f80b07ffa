import { calendarDate, MONTH_PATTERN, monthNumber } from '@govproc/core/forms';
import { fold } from '@govproc/core/language';
import { remembered } from '@govproc/core/remembered';
import { type Cell, readDay } from '../../platform/spreadsheets';
import type { StudyDate } from '../layout/collection-date';
import { DATE, DATE_ORDERS, type DateOrder, daysOf, readingsOf } from '../layout/printed-dates';

const ANY_DATE = new RegExp(String.raw`(?<![\d/]|\d[.,-])(?:${DATE})`);
const MONTH_ONLY = [
  String.raw`(?<month>${MONTH_PATTERN})\.?(?: del? |[-/ ,']+)(?<year>(?:19|20)?\d\d)`,
  String.raw`(?<month>\d\d?)[-/](?<year>(?:19|20)\d\d)`,
  String.raw`(?<year>(?:19|20)\d\d)(?:[-/](?<month>\d\d?))?`,
].map((pattern) => new RegExp(`^${pattern}$`));

export const NO_DATE: StudyDate = { date: null, dateChoices: [], dateDoubt: null };

function firstOfMonth(text: string): string | undefined {
  const { year, month = '1' } =
    MONTH_ONLY.map((form) => form.exec(text)).find(Boolean)?.groups ?? {};
  if (!year) return undefined;
  return (
    calendarDate(Number(year.padStart(4, '20')), monthNumber(month) ?? Number(month), 1) ??
    undefined
  );
}

const dateIn = remembered(5000, (cell: string) => {
  const text = fold(cell.slice(0, 80));
  const printed = ANY_DATE.exec(text)?.[0];
  const counted = printed ? undefined : readDay(text, 'en');
  return {
    readings: printed ? readingsOf(printed) : { 'day first': counted, 'month first': counted },
    /** Written with the day and the month as numbers, in an order that the cell does not tell. */
    isNumeric: /^\d\d?\W+\d/.test(printed ?? ''),
    month: firstOfMonth(text),
  };
});

export function isDate(cell: Cell): boolean {
  const { readings, month } = dateIn(String(cell));
  return daysOf(readings).length > 0 || month !== undefined;
}

/** The order of day and month that a title states: "Date (dd/mm/yyyy)". */
export function statedOrder(title: string): DateOrder | undefined {
  if (/dd\W?mm/i.test(title)) return /(?:yy|aa)\W?dd/i.test(title) ? undefined : 'day first';
  return /(?<![ya]\W?)mm\W?dd/i.test(title) ? 'month first' : undefined;
}

/** Reads each of a file's dates in the light of them all. */
export function dateReader(cells: string[], stated?: DateOrder): (cell: string) => StudyDate {
  const numeric = [...new Set(cells)]
    .map(dateIn)
    .filter(({ isNumeric, readings }) => isNumeric && daysOf(readings).length > 0);
  const possible = DATE_ORDERS.filter((order) => numeric.every(({ readings }) => readings[order]));
  const order = possible.length === 1 ? possible[0] : possible.find((each) => each === stated);
  const isOpen = !order && numeric.some(({ readings }) => daysOf(readings).length > 1);

  return (cell) => {
    const { readings, isNumeric, month } = dateIn(cell);
    const both = DATE_ORDERS.flatMap((each) => readings[each] ?? []);
    if (isOpen && isNumeric && both.length === 2)
      return { date: null, dateChoices: both, dateDoubt: 'order' };
    const date = (order && readings[order]) ?? both[0];
    if (date) return { ...NO_DATE, date };
    return month ? { date: null, dateChoices: [month], dateDoubt: 'month' } : NO_DATE;
  };
}
