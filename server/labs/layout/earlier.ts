import { best } from '../pages/word';
import type { Calendar } from './collection-date';
import { type Column, columnOf } from './columns';
import { apart } from './lines';
import type { ParsedLine } from './panels';
import { ownLinesBelow } from './ranges';
import {
  canBeValue,
  numberResult,
  opensEarlier,
  placesOf,
  type Result,
  unitAfter,
  wordsOfResult,
} from './results';
import type { Row } from './rows';
import { byCell, type Token } from './tokens';

const isValue = (token: Token) => canBeValue(token) || token.kind === 'finding';

const datesAmong = (tokens: Token[], calendar: Calendar) =>
  tokens.flatMap(({ line, from }) => calendar.datesOn(line).filter((date) => date.from === from));

/** The results under columns headed "Previous", or by the date of an earlier visit. */
export function earlierInColumns(tail: Token[], columns: Column[], calendar: Calendar): Result[] {
  const earlier = columns.filter(({ role }) => role === 'previous');
  if (earlier.length === 0) return [];
  const places = placesOf(tail, columns);
  const values = earlier.flatMap((column) => {
    const under = tail.filter(
      (token, index) =>
        places.get(token) === column &&
        isValue(token) &&
        (token.after === 'cell' || /date|number/.test(tail[index - 1]?.kind ?? '')) &&
        (token.kind === 'number' || apart(column, token) < 1.5 * token.line.size),
    );
    const value = best(under, (token) => -apart(column, token));
    return value ? { column, value } : [];
  });

  return values.map(({ column, value }, index) => {
    const own = tail.filter((token) => !(isValue(token) && places.get(token)?.role === 'result'));
    const end = values[index + 1]?.value.from ?? Infinity;
    const isBeside = (token: Token) => token.from > value.from && token.from < end;
    const cell = byCell(tail).find((tokens) => tokens.includes(value)) ?? [];
    // The date of the current result is not under this column, nor after it.
    const [date = column.date] = datesAmong(
      [...cell, ...tail.filter((token) => isBeside(token) || places.get(token) === column)],
      calendar,
    );
    const isNumber = value.kind !== 'finding';
    return {
      ...numberResult(value, own, places, columns),
      value: isNumber ? [value] : wordsOfResult(cell.filter(({ kind }) => kind !== 'date')),
      isNumber,
      isEarlier: true,
      date: column.date ?? date,
    };
  });
}

/** Whether a line is the wrapped end of a list of earlier results. */
const goesOnListing = (above: Token[], tokens: Token[]) =>
  above.some(opensEarlier) &&
  tokens.every(
    (token, at) =>
      (at === 0 || token.after !== 'cell') && (isValue(token) || /date|unit|mark/.test(token.kind)),
  );

/** Whether a line is only a date and a result, which under a test is one of its earlier ones. */
function isDatedResult(tokens: Token[]): boolean {
  const rest = tokens.filter(({ kind }) => !/date|unit|mark/.test(kind));
  return tokens[0]?.kind === 'date' && rest.length === 1 && rest.every(isValue);
}

/** Whether a line lists earlier results, given the lines between it and the row over it. */
export function listsEarlier({ tokens }: ParsedLine, between: ParsedLine[], row?: Row): boolean {
  if (goesOnListing(between.at(-1)?.tokens ?? [], tokens)) return true;
  return (
    row?.line.tokens[0]?.kind === 'word' &&
    isDatedResult(tokens) &&
    between.every((line) => isDatedResult(line.tokens) || line.tokens.some(opensEarlier))
  );
}

/** The results after "Previous:", beside a row's own or on a line under it. */
function earlierInWords(row: Row, calendar: Calendar): Result[] {
  const [current] = row.results;
  if (!current || current.isEarlier) return [];
  const lists = [row.tail.some(opensEarlier) ? row.tail : []];
  for (const line of ownLinesBelow(row)) {
    const above = lists.at(-1) ?? [];
    if (goesOnListing(above, line.tokens)) lists.splice(-1, 1, [...above, ...line.tokens]);
    else lists.push(line.tokens);
  }
  return lists.flatMap((tokens) => {
    const start = isDatedResult(tokens) ? 0 : tokens.findIndex(opensEarlier);
    const end = tokens.findIndex(({ kind }, at) => at > start && kind === 'range label');
    const listed = start < 0 ? [] : tokens.slice(start, end < 0 ? undefined : end);
    const dates = datesAmong(listed, calendar);
    const values = listed.filter(isValue).slice(0, Math.max(1, dates.length));
    return values.map((value, index) => {
      const unit = unitAfter(listed, value) ?? current.unit;
      const isAlike = unit?.plain === current.unit?.plain || !current.unit;
      return {
        ...current,
        value: [value],
        isNumber: value.kind !== 'finding',
        unit,
        beside: isAlike ? current.beside : [],
        hasRival: false,
        isEarlier: true,
        date: values.length === dates.length ? dates[index] : undefined,
      };
    });
  });
}

/** A row's results, with what the lines under it add: earlier results, and the dates of those. */
export function resultsOfRow(row: Row, calendar: Calendar): Result[] {
  const wrapped = ownLinesBelow(row).slice(0, 2).flatMap(calendar.datesOn);
  const dated = row.results.map((result) => {
    const column = result.value[0] && columnOf(row.columns, result.value[0]);
    if (!result.isEarlier || result.date) return result;
    return { ...result, date: wrapped.find((date) => columnOf(row.columns, date) === column) };
  });
  return [...dated, ...earlierInWords(row, calendar)];
}
