import {
  type Calendar,
  collectionDate,
  type PrintedDate,
  sampleDates,
  type StudyDate,
} from './collection-date';
import { columnOf } from './columns';
import type { Finding } from './evidence';
import type { Line } from './lines';
import type { ParsedLine } from './panels';

/** Dates that are printed together, and head or close the same results. */
interface Block {
  line: Line;
  dates: PrintedDate[];
}

const order = (a: Line, b: Line) => a.page - b.page || a.y - b.y;
const standsAlone = ({ line }: PrintedDate) =>
  line.plain.replace(/[^a-z]/g, '').length <= 20 && !line.text.includes('\t');

function repeatsTests(findings: Finding[]): boolean {
  const names = findings.filter(({ result }) => !result.isEarlier).map(({ name }) => name);
  return new Set(names).size < 0.75 * names.length;
}

/** The dates that may tell where one visit's results end and another's begin. */
function headingDates(dates: PrintedDate[], findings: Finding[], calendar: Calendar) {
  const stated = sampleDates(dates);
  const bare = dates.filter((date) => date.kind === 'bare' && standsAlone(date));
  const isBare = (stated[0]?.kind ?? 'bare') === 'bare';
  if (isBare && new Set(bare.map(calendar.timeOf)).size > 1) return bare;
  // The day of a report is not that of its samples, but it does part joined reports.
  if (stated.length === 0 && repeatsTests(findings))
    return dates.filter(({ kind }) => kind === 'issued');
  if (isBare) return stated;

  // Reports that were joined into one file may each label their date in another way.
  const pages = new Set(stated.map(({ line }) => line.page));
  const seen = new Set(dates.filter(({ line }) => pages.has(line.page)).map(calendar.timeOf));
  const firstRows = new Map(findings.toReversed().map(({ row }) => [row.line.page, row.line]));
  const others = [...firstRows].flatMap(([page, first]) => {
    const above = pages.has(page)
      ? []
      : dates.filter(({ line }) => line.page === page && line.y < first.y);
    return sampleDates(above).filter(
      (date) => date.kind !== 'bare' && !seen.has(calendar.timeOf(date)),
    );
  });
  return [...stated, ...others].sort((a, b) => order(a.line, b.line));
}

function blocksOf(dates: PrintedDate[], rows: Line[], calendar: Calendar): Block[] {
  const blocks: Block[] = [];
  let passed = 0;
  for (const date of dates) {
    const before = passed;
    while (order(rows[passed] ?? date.line, date.line) < 0) passed += 1;
    const last = blocks.at(-1);
    const [earlier] = last?.dates ?? [];
    const isTogether = passed === before && last?.line.page === date.line.page;
    // Only the day of collection starts a new study within a week: tests take days to run.
    const isLater =
      earlier &&
      date.kind !== 'collected' &&
      date.kind !== 'bare' &&
      calendar.areOneVisit(earlier, date);
    if (last && isTogether) last.dates.push(date);
    else blocks.push({ line: date.line, dates: last && isLater ? [...last.dates] : [date] });
  }
  return blocks;
}

/** The date on each result's row, where most rows carry one. */
function rowDatesOf(current: Finding[], calendar: Calendar): Map<Finding, PrintedDate> {
  const dated = new Map<Finding, PrintedDate>();
  const datesBeside = ({ row }: Finding) => {
    const isWrapped = (line?: ParsedLine) => line?.tokens.every(({ kind }) => kind === 'date');
    const lines = [row.line, ...row.below.slice(0, 1).filter(isWrapped)];
    const earlier = row.results.map(({ date }) => date);
    return lines
      .flatMap(calendar.datesOn)
      .filter((date) => date.kind !== 'other' && !earlier.includes(date));
  };
  for (const finding of current) {
    const dates = finding.result.hasRival ? [] : datesBeside(finding);
    const hasPrevious = finding.row.columns.some(({ role }) => role === 'previous');
    const [date] = dates.filter(
      (own) =>
        !hasPrevious ||
        (columnOf(finding.row.columns, own)?.role !== 'previous' && own.left < finding.value.left),
    );
    if (date) dated.set(finding, date);
  }
  const opens = ([{ row }, { from }]: [Finding, PrintedDate]) => from === row.line.tokens[0]?.from;
  const isMerged = dated.size > 1 && [...dated].every(opens);
  if (!isMerged && dated.size <= current.length / 2) return new Map();
  // A date that opens its row also holds for the rows under it that have none.
  current.forEach((finding, index) => {
    const [above] = current.slice(Math.max(0, index - 1), index);
    const date = above?.row.columns === finding.row.columns && dated.get(above);
    if (isMerged && date && !dated.has(finding)) dated.set(finding, date);
  });
  return dated;
}

/** The day of each result. An earlier result with no date of its own has none. */
export function datesOfFindings(findings: Finding[], calendar: Calendar): Map<Finding, StudyDate> {
  const current = findings.filter(({ result }) => !result.isEarlier);
  const rowDates = rowDatesOf(current, calendar);
  const own = (finding: Finding) => finding.result.date ?? rowDates.get(finding);
  const taken = new Set(findings.map(own));
  const rows = findings.map(({ row }) => row.line).sort(order);
  const inTables = new Set([
    ...rows,
    ...findings.flatMap(({ row }) => row.columns.flatMap(({ date }) => date?.line ?? [])),
  ]);
  const free = calendar.dates.filter(
    (date) =>
      !taken.has(date) &&
      (!inTables.has(date.line) || (date.kind === 'collected' && rowDates.size === 0)),
  );
  const blocks = blocksOf(headingDates(free, findings, calendar), rows, calendar);
  const isBefore = (row?: Line, block?: Block) => !!row && !!block && order(row, block.line) <= 0;
  const datesClose = isBefore(rows[0], blocks[0]) && isBefore(rows.at(-1), blocks.at(-1));
  const blockOf = ({ row: { line } }: Finding) =>
    datesClose
      ? blocks.find((block) => isBefore(line, block))
      : (blocks.findLast((block) => order(block.line, line) <= 0) ?? blocks[0]);

  const isHistory = repeatsTests(findings);
  const dayOf = (dates: PrintedDate[]) => collectionDate(dates, calendar);
  const dayOfBlock = ({ dates }: Block): StudyDate =>
    dates.every(({ kind }) => kind === 'issued')
      ? {
          date: null,
          dateChoices: [...new Set(dates.flatMap(calendar.possibleDays))].slice(0, 4),
          dateDoubt: null,
        }
      : dayOf(dates);
  const days = new Map(blocks.map((block) => [block, dayOfBlock(block)]));
  const undated = dayOf([]);

  function dateOf(finding: Finding): StudyDate | undefined {
    const date = own(finding);
    if (finding.result.isEarlier) return date && dayOf([date]);
    const block = blockOf(finding);
    const stated = block?.dates.find(({ kind }) => kind === 'collected');
    if (date && (!stated || isHistory)) return dayOf([date]);
    // Beside a stated day of collection, a date a few days later is when the test was run.
    if (!date || !stated || calendar.areOneVisit(stated, date))
      return (block && days.get(block)) ?? undated;
    return dayOf(finding.result.date ? [date] : [stated, date]);
  }
  return new Map(
    findings.flatMap((finding) => {
      const date = dateOf(finding);
      return date ? [[finding, date] as const] : [];
    }),
  );
}
