import { specimenOf } from '@govproc/core/analytes';
import type { Specimen } from '@govproc/core/studies';
import { type Calendar, type Column, columnOf, headerAt } from './columns';
import type { Entry } from './entries';
import { canNameTest, isKnown, isMethod, nameOf } from './names';
import type { ParsedLine } from './panels';
import { type Result, resultsIn } from './results';
import { entriesUnder } from './table-entries';
import { isNumeric, isRange, type Token } from './tokens';
import * as words from './vocabulary';

/** What the lines above a row say about it. */
interface Setting {
  columns: Column[];
  section: string | null;
  specimen: Specimen | null;
  isInNotes: boolean;
}

/** A line, or part of one, that has a result. */
export interface Row extends Setting {
  line: ParsedLine;
  /** One run of tokens for each line that the name takes. Empty when it is on another line. */
  name: Token[][];
  results: Result[];
  /** Lines without a result, between this row and its neighbours. */
  above: ParsedLine[];
  below: ParsedLine[];
}

const isMeasured = ({ value: [value], unit, beside }: Result) =>
  value?.kind === 'number' &&
  value.after === 'cell' &&
  unit?.kind === 'unit' &&
  beside.some(isRange);

function resultsOf({ name, tail }: Entry, columns: Column[], above?: ParsedLine): Result[] {
  if (tail.length === 0) return [];
  const results = resultsIn(tail, columns);
  if (results.length === 0) return [];
  const printed = nameOf(name);
  if (name[0] && !isMethod(printed)) {
    const isInRangeColumn = columnOf(columns, name[0])?.role === 'range' && !isKnown(printed);
    const hasNameColumn = columns.some(({ role }) => role === 'name');
    return canNameTest(printed, results.some(isMeasured)) && !(isInRangeColumn && hasNameColumn)
      ? results
      : [];
  }
  // With no name beside it, a limit or a word is more often part of a range than a result.
  const label = above?.tokens.length === 1 ? above.tokens : [];
  const isLabelled = [...label, ...tail].some(({ kind }) => kind === 'result label');
  return results.filter(
    ({ value: [value], isInColumn }) =>
      isLabelled ||
      (value?.after !== 'space' &&
        (value?.kind === 'number' || (isInColumn && value?.kind !== 'word'))),
  );
}

/** Follows headings such as "Urinalysis", "Specimen: serum" and "Notes". */
function settingAfter(line: ParsedLine, setting: Setting): Setting {
  const { plain, tokens, entries } = line;
  // A remark in a table's own columns ends with its line.
  if (words.NOTES.test(plain))
    return {
      ...setting,
      isInNotes: !/^(?:interp|comment|coment|remark|observ)[a-z]*\t[^:]/.test(plain),
    };
  const hasCells = tokens.findLastIndex(({ after }) => after === 'cell') > 0;
  if (hasCells && words.GUIDANCE.test(plain)) return { ...setting, isInNotes: true };
  const stated = /(?:sample|specimen|muestra|material)(?: ?type)?\s*:\s*([^\t:]+)/.exec(plain)?.[1];
  if (stated) return { ...setting, specimen: specimenOf(stated) ?? setting.specimen };

  const title = nameOf(entries[0]?.name ?? []);
  const isHeading =
    tokens.length <= 9 && /^[\p{Lu}\d].{2,}[^.]$/u.test(title) && !entries[0]?.tail.some(isNumeric);
  if (!isHeading) return setting;
  const named = specimenOf(title);
  const isNewSection = words.BLOOD_SECTION.test(plain) && !words.PART_OF_SECTION.test(plain);
  if (!named && !isNewSection && title !== title.toUpperCase()) return setting;
  if (!canNameTest(title)) return setting;
  // A test's own name says nothing of the tests that follow it.
  const isTest = isKnown(title);
  const specimen = isTest && named ? null : (named ?? (isNewSection ? null : setting.specimen));
  return { ...setting, specimen, section: isTest ? setting.section : title, isInNotes: false };
}

export function rowsOf(lines: ParsedLine[], calendar: Calendar): Row[] {
  const rows: Row[] = [];
  let setting: Setting = { columns: [], section: null, specimen: null, isInNotes: false };
  let loose: ParsedLine[] = [];
  let resumeAt = 0;

  lines.forEach((line, index) => {
    if (index < resumeAt) return;
    const before = lines[index - 1];
    if (before?.page !== line.page || before.y > line.y) loose = [];
    const header = headerAt(lines, index, calendar);
    if (header) {
      const namesSection = !header.columns.some(({ role }) => role === 'name');
      if (namesSection) setting = settingAfter(line, setting);
      setting = { ...setting, columns: header.columns, isInNotes: words.NOTES.test(line.plain) };
      resumeAt = index + header.length;
      // A table of one row may have the name of its test over the header.
      loose = namesSection ? loose.slice(-2) : [];
      return;
    }
    const count = rows.length;
    line.entries = entriesUnder(setting.columns, line);
    for (const entry of line.entries) {
      const results = resultsOf(entry, setting.columns, before);
      if (results.length === 0) continue;
      const name = entry.name.length === 0 || isMethod(nameOf(entry.name)) ? [] : [entry.name];
      if (results.some(isMeasured)) setting = { ...setting, isInNotes: false };
      const above = loose;
      loose = [];
      rows.push({ ...setting, line, name, results, above, below: loose });
    }
    if (rows.length > count) return;
    loose.push(line);
    setting = settingAfter(line, setting);
  });
  return rows;
}
