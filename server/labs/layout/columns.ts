import { best } from '../pages/word';
import type { Calendar, PrintedDate } from './collection-date';
import { apart, cellsOf, matchesOf, middle, type Span, spanOf } from './lines';
import type { ParsedLine } from './panels';
import { isNumeric, type Token } from './tokens';
import { anyOf, PREVIOUS, RANGE_LABEL, RESULT_LABEL } from './vocabulary';

/** In the order they are tried, so that "Previous result" is not a result. */
const TITLES = {
  previous: `${PREVIOUS}(?: and date| y fecha)?`,
  change: 'change|delta|variacion|trend|tendencia',
  low: `(?:v\\.? |valor |ref\\.? )?min(?:imo|imum)?|(?:limite |lim\\.? )?inferior|lim\\.? inf|(?:ref\\.? )?low(?:er)?(?: limit)?`,
  high: `(?:v\\.? |valor |ref\\.? )?max(?:imo|imum)?|(?:limite |lim\\.? )?superior|lim\\.? sup|(?:ref\\.? )?(?:high|upper)(?: limit)?`,
  result: `(?:in|out of|within|outside) range|(?:dentro|fuera)(?: del? (?:rango|limites?|referencia))?
    (?:bajo|sobre) (?:\\(lr\\)|(?:el )?rango)
    (?:current|latest(?! ref))(?: (?:result|value))?|(?:resultado |valor )?actual|observations?|findings?|relativ[eo]s?|absolut[eo]s?`,
  range: `(?:latest )?ref rng|${RANGE_LABEL}|normal(?:es)?|optimal(?: range)?|(?:fe)?males?|(?:wo)?men|hombres|varones|mujeres`,
  value: `(?:patient )?${RESULT_LABEL}|valores`,
  name: `(?:test|analyte|component|investigation|parameter|(?:bio)?marker|examination|assay)s?(?: (?:name|description))?|description|name
    (?:nombre del? (?:la )?)?(?:pruebas?|examen(?:es)?|determinacion(?:es)?|analisis|analitos?|parametros?|estudios?|descripcion|magnitud)(?: (?:solicitad|realizad)[oa]s?)?`,
  unit: `units?|unidad(?:es)?(?: de medida)?|unid|uds?|uom|u\\.m`,
  flag: 'flags?|alertas?|indicador|marca',
  remark: 'status|estado|comments?|notes?|interpreta[tc]ion|observaciones',
  other: `met(?:hod|odo)(?:logy|logia)?|technology|tecnica|lab|site|loinc|code|codigo|date|fecha|specimen|muestra
    group|grupo|section|seccion|category|categoria`,
};
export type Role = Exclude<keyof typeof TITLES, 'value'>;

/** Whether a column holds neither names, results, units nor ranges. */
export const isAside = (role?: Role) => role === 'flag' || role === 'remark' || role === 'other';

export interface Column extends Span {
  role: Role;
  date?: PrintedDate;
  /** For a column that is headed by the unit of its results. */
  unit?: Token;
}

const TITLE = new RegExp(
  `(?<![a-z])(?:${Object.entries(TITLES)
    .map(([role, titles]) => `(?<${role}>${anyOf(titles)})`)
    .join('|')})(?![a-z])`,
  'g',
);
/** A time of day, a sample's number and the digit of a unit are no titles, nor results. */
const NO_TITLE = /\d\d?:\d\d( ?[ap]m)?|(?:n[º°o]\.? ?|#)?[a-z]{0,2}\d{5,}[\w-]*|\/mm3/g;
const letters = (text: string) => text.replace(/[^a-z]/g, '').length;

/** The day of sampling beside that of printing or of birth: fields of a form, not several visits. */
function arePaperwork(dates: PrintedDate[]): boolean {
  const has = (kinds: RegExp) => dates.some(({ kind }) => kinds.test(kind));
  return has(/collected|received|ordered/) && has(/issued|other/);
}

/** A date's column is as wide as its cell, which may go on with a time or a sample's number. */
function columnOfDate(date: PrintedDate, nth: number, all: PrintedDate[]): Column {
  const cell = cellsOf(date.line).find(({ to }) => to >= date.to);
  const isAlone = cell && (all[nth + 1]?.from ?? Infinity) > cell.to;
  const isNumbered =
    isAlone && /^\W*(?:n\W{0,3})?\w*\d/.test(date.line.plain.slice(date.to, cell.to));
  return { ...date, right: isNumbered ? cell.right : date.right, role: 'previous', date };
}

/** The titles on a line that holds little else. Its first cell may name the section instead. */
function titlesOn(line: ParsedLine, dates: PrintedDate[]): Column[] {
  if (line.words.length > 12 && !line.text.includes('\t')) return [];
  // "Previous 1" and "Previous 2" count their columns.
  const counts = line.tokens.filter(
    ({ plain, after }) => after === 'space' && /^[1-9]$/.test(plain),
  );
  if (
    line.tokens.some((token) => isNumeric(token) && !counts.includes(token)) &&
    dates.length === 0
  )
    return [];
  const [first, second] = dates;
  const listsIssued =
    second && first?.kind === 'issued' && !/\t[^\t].*\t/.test(line.plain.slice(0, first.from));
  if (arePaperwork(dates) || listsIssued) return [];
  const units = line.tokens.filter(({ kind, plain }) => kind === 'unit' && /[/%]/.test(plain));
  const undated = [...dates, ...units, ...counts].reduce(
    (text, { from, to }) => text.slice(0, from) + ' '.repeat(to - from) + text.slice(to),
    line.plain.replace(NO_TITLE, (aside) => ' '.repeat(aside.length)),
  );
  const start = undated.indexOf('\t') + 1;
  if (/\d/.test(undated.slice(start)) || /: *\S/.test(undated)) return [];
  if (dates.length > 0 && /:/.test(undated.slice(dates.length > 1 ? start : 0))) return [];
  const titles = matchesOf(undated, TITLE).map(({ 0: title, index, groups = {} }): Column => {
    const role = Object.keys(groups).find((name) => groups[name]);
    const span = spanOf(line, index, index + title.length);
    return { ...span, role: role === 'value' ? 'result' : (role as Role) };
  });
  const explained = titles
    .filter(({ from }) => from >= start)
    .reduce((sum, { from, to }) => sum + letters(undated.slice(from, to)), 0);
  if (explained < 0.55 * letters(undated.slice(start))) return [];
  const heads = units.filter(({ after }) => after === 'cell');
  // A share and a count may each have a column.
  const headsResults =
    heads.length === 2
      ? heads[0]?.plain !== heads[1]?.plain
      : heads.length === 1 && undated.includes('absolut');
  const byUnit = (headsResults ? heads : []).map((unit): Column => ({
    ...unit,
    role: 'result',
    unit,
  }));
  return [...titles, ...byUnit, ...dates.map(columnOfDate)];
}

function belongTogether(column: Column, title: Column): boolean {
  if (column.line !== title.line) return apart(column, title) < 0;
  const isDateOf = title.date !== undefined && /result|previous/.test(column.role);
  return isDateOf && column.left < title.left && apart(column, title) < 1.5 * title.line.size;
}

/** Titles stacked on two lines are one column, and the more telling word gives its role. */
function stack(titles: Column[]): Column[] {
  const telling: Role[] = ['previous', 'low', 'high', 'range', 'result'];
  const rank = ({ role, date }: Column) =>
    date || !telling.includes(role) ? 9 : telling.indexOf(role);
  const columns: Column[] = [];
  for (const title of titles.toSorted((a, b) => rank(a) - rank(b))) {
    const over = columns.find((column) => belongTogether(column, title));
    // Under the days of sampling, a header may list those of receipt.
    if (title.date && over?.date && over.line !== title.line) continue;
    if (!over || (title.date && over.date) || (title.unit && over.unit)) columns.push({ ...title });
    else [over.date, over.unit] = [over.date ?? title.date, over.unit ?? title.unit];
    // "Earlier results" may span several dates, each with a column of its own.
    const dates = over ? titles.filter((each) => each.date && belongTogether(over, each)) : [];
    if (over && title.date && dates.length > 1 && over.line !== title.line)
      [over.left, over.right] = [title.left, title.right];
  }
  return columns.sort((a, b) => a.left - b.left);
}

/** Today's results are in the column with no date, or else in the one with the latest. */
function markCurrent(columns: Column[], calendar: Calendar): Column[] {
  const dated = columns.filter(({ date }) => date);
  const latest = columns.some(({ role, date }) => role === 'result' && !date)
    ? undefined
    : best(dated, ({ date }) => (date ? calendar.timeOf(date) : 0));
  if (dated.length === 1 && latest?.date?.kind === 'other') return columns;
  for (const column of dated) column.role = column === latest ? 'result' : 'previous';
  return columns;
}

const MOST_HEADER_LINES = 5;

/** A line that holds only what narrow columns left over from their titles: dates, times, a word. */
function isRestOfHeader({ tokens }: ParsedLine, first: Column, drop: number): boolean {
  const isDated = tokens.some(({ kind }) => kind === 'date');
  const hasResult = tokens.some((token) => isNumeric(token) && !/^[1-9]$/.test(token.plain));
  const isIndented = tokens.every(
    ({ left }) => left >= first.left + (first.date ? -first.line.size : first.line.size),
  );
  return tokens.length === 0 || (isDated && !hasResult && isIndented && drop < 1.5);
}

/** The header of a table that begins at a line, and how many lines it takes. */
export function headerAt(lines: ParsedLine[], index: number, calendar: Calendar) {
  const titles: Column[] = [];
  let length = 0;
  for (const line of lines.slice(index, index + MOST_HEADER_LINES)) {
    const [above] = titles;
    const drop = Math.abs(line.y - (lines[index + length - 1] ?? line).y) / line.size;
    if (above && drop > 2) break;
    const dates = calendar.datesOn(line);
    const own = titlesOn(line, dates);
    if (above && own.length === 0 && isRestOfHeader(line, above, drop)) {
      titles.push(...(dates[0]?.kind === 'issued' ? [] : dates.map(columnOfDate)));
      length += 1;
      continue;
    }
    // "Urobilinogen  Normal" is the table's first row, not more of its header.
    const isRow = above && own.length < 3 && (own[0]?.from ?? 0) > 2 && !own[0]?.date;
    if (own.length === 0 || isRow) break;
    titles.push(...own);
    length += 1;
  }
  if (titles.length < 2) return undefined;
  const columns = markCurrent(stack(titles), calendar);
  const roles = new Set(columns.map(({ role }) => role).filter((role) => !isAside(role)));
  const isHeader = roles.has('result')
    ? roles.size >= 2 || columns.some(({ unit }) => unit)
    : roles.has('name') && roles.size >= 3;
  const isSpread = roles.size >= 3 || titles.some(({ line }) => line.text.includes('\t'));
  return isHeader && isSpread ? { columns, length } : undefined;
}

export function columnOf(columns: Column[], span: Span): Column | undefined {
  return best(
    columns,
    (column) => -Math.max(0, apart(column, span)) - 0.2 * Math.abs(middle(column) - middle(span)),
  );
}
