import { identify, specimenOf } from '@govproc/core/analytes';
import { fold } from '@govproc/core/language';
import type { Specimen, StudyValue } from '@govproc/core/studies';
import type { Column } from './columns';
import { canNameTest, isKnown, nameOf } from './names';
import type { ParsedLine } from './panels';
import { byCell, isNumeric, textOf, type Token } from './tokens';
import * as words from './vocabulary';

/** What the lines above a row say about it. */
export interface Setting {
  columns: Column[];
  section: string | null;
  specimen: Specimen | null;
  /** The heading that gave the specimen, if it also names a test: "Urine microalbumin". */
  testHeading?: Token[];
  /** A heading has passed that may or may not have ended the specimen's section. */
  mayHaveEnded?: boolean;
  /** A test that is only done on blood has ended a urine section, with no heading to say so. */
  followsUrine?: boolean;
  /** The last heading, which may be a test with several results: "Bilirubin". */
  group?: Token[];
  isInNotes: boolean;
}

export const NO_SETTING: Setting = { columns: [], section: null, specimen: null, isInNotes: false };

const sampled = (specimen: Specimen | null) => ({
  specimen,
  testHeading: undefined,
  mayHaveEnded: false,
  followsUrine: false,
});

const STATED = /(?:sample|specimen|muestra|material)(?: ?type)?\s*:\s*([^\t:]+)/;

/** The specimen that a row gives for itself, in a cell beside its name and result. */
export function specimenBeside(tokens: Token[], taken: Token[]): Partial<Setting> {
  const [specimen] = byCell(tokens)
    .filter((cell) => cell.every((token) => !taken.includes(token)))
    .filter((cell) => words.SPECIMEN_CELL.test(fold(textOf(cell))))
    .map((cell) => specimenOf(textOf(cell)));
  return specimen ? sampled(specimen) : {};
}

/** The specimen in a note under a row, which is set in or smaller, unlike a heading. */
export function specimenUnder(row: ParsedLine, note: ParsedLine): Partial<Setting> | undefined {
  const specimen = specimenOf(STATED.exec(note.plain)?.[1] ?? '');
  const indent = (note.tokens[0]?.left ?? 0) - (row.tokens[0]?.left ?? 0);
  const isAside = note.size < 0.9 * row.size || (indent > 0.4 * row.size && indent < 4 * row.size);
  const isNear = note.page === row.page && note.y - row.y < 3 * row.size;
  return specimen && isAside && isNear ? sampled(specimen) : undefined;
}

/** Follows headings such as "Urinalysis", "Specimen: serum" and "Notes". */
export function settingAfter(line: ParsedLine, setting: Setting): Setting {
  const { name = [] } = line.entries[0] ?? {};
  const isGroup =
    !/[\t:]/.test(line.text) && line.tokens.length <= 9 && !!name[0] && canNameTest(nameOf(name));
  return sectionAfter(line, isGroup ? { ...setting, group: name } : setting);
}

function sectionAfter(line: ParsedLine, setting: Setting): Setting {
  const { plain, tokens, entries } = line;
  // A remark in a table's own columns ends with its line.
  if (words.NOTES.test(plain))
    return {
      ...setting,
      isInNotes: !/^(?:interp|comment|coment|remark|observ)[a-z]*\t[^:]/.test(plain),
    };
  const hasCells = tokens.findLastIndex(({ after }) => after === 'cell') > 0;
  if (hasCells && (words.GUIDANCE.test(plain) || words.PEAKS.test(plain)))
    return { ...setting, isInNotes: true };
  const stated = STATED.exec(plain)?.[1];
  if (stated) return specimenOf(stated) ? { ...setting, ...sampled(specimenOf(stated)) } : setting;

  const { name = [], tail = [] } = entries[0] ?? {};
  const title = nameOf(name);
  // A panel's title may be followed by its dates.
  const isShort = (tail.some(({ kind }) => kind === 'date') ? name : tokens).length <= 9;
  const isHeading = isShort && /^[\p{Lu}\d].{2,}[^.]$/u.test(title) && !tail.some(isNumeric);
  if (!isHeading) return setting;
  const named = specimenOf(title);
  const isPart = words.PART_OF_SECTION.test(plain);
  const isNewSection = words.BLOOD_SECTION.test(plain) && !isPart;
  if (!named && !isNewSection && title !== title.toUpperCase()) {
    const mayBeHeading = !isPart && tail.length === 0 && canNameTest(title) && !isKnown(title);
    return mayBeHeading ? { ...setting, mayHaveEnded: true } : setting;
  }
  const endsUrine = named === 'blood' && setting.specimen === 'urine' && tail.length === 0;
  if (!canNameTest(title) && !words.SPECIMEN_ONLY.test(plain) && !endsUrine) return setting;
  const isTest = isKnown(title);
  const next = { ...setting, section: isTest ? setting.section : title, isInNotes: false };
  if (named) return { ...next, ...sampled(named), testHeading: isTest ? name : undefined };
  if (isNewSection || setting.testHeading) return { ...next, ...sampled(null) };
  return { ...next, mayHaveEnded: setting.mayHaveEnded || !(isPart || isTest) };
}

/** The setting under a table's header. `isUsed` says whether the header before it had any rows. */
export function settingUnder(own: Column[], line: ParsedLine, setting: Setting, isUsed: boolean) {
  const has = (wanted: string) => own.some(({ role }) => role === wanted);
  // A cumulative report lists its visits above the titles of its other columns.
  const visits = isUsed || has('result') ? [] : setting.columns.filter(({ date }) => date);
  return {
    ...(has('name') ? setting : settingAfter(line, setting)),
    columns: [...own, ...visits].sort((a, b) => a.left - b.left),
    isInNotes: words.NOTES.test(line.plain) || words.PEAKS.test(line.plain),
  };
}

type Test = Pick<StudyValue, 'name' | 'unit'>;

/** Tests of blood in panels that also have tests of urine. */
const NEVER_IN_URINE = /^(?:alt|ast|ggt|alkaline_phosphatase|egfr|platelets|hematocrit|mc[vh]c?)$/;
const ONLY_IN_BLOOD = /^(?:serum|glucose|lipids|thyroid|iron|vitamins|clotting|heart|immunity)$/;
const BLOOD_CELLS = /^(?:blood_count|white_cells)$/;
const OFTEN_IN_URINE = /^(?:electrolytes|kidney|liver|blood_count|white_cells)$/;
/** By the day, by the microscope's field, or by the gram of creatinine. */
const URINE_UNIT = /24|\/ ?(?:d|day|d[ií]a|m?g|mmol|c)\b|creat|campo|cpo|[hl]pf/i;

/** The panel of a test that the table has in blood and not in urine. */
function bloodPanelOf(test: Test): string | undefined {
  const inBlood = identify({ ...test, specimen: null });
  const isOnly = inBlood?.specimen === 'blood' && !identify({ ...test, specimen: 'urine' });
  if (!isOnly || URINE_UNIT.test(test.unit)) return undefined;
  return NEVER_IN_URINE.test(inBlood.key) ? 'serum' : inBlood.panel;
}

/** The setting from a measured test on. Many reports go back to blood with no heading. */
export function settingFrom(test: Test, setting: Setting): Setting {
  if (setting.specimen !== 'urine' || !ONLY_IN_BLOOD.test(bloodPanelOf(test) ?? '')) return setting;
  return { ...setting, ...sampled(null), followsUrine: true };
}

/** Whether a result in words is one of a urine's examination, whatever heads its part of it. */
export const isUsualInUrine = ({ name }: Test) =>
  isKnown(name) || words.OF_URINALYSIS.test(fold(name));

/** Whether a test of blood has the result of a urine strip, and no heading says which it is. */
export function mayBeFromStrip(test: Test, reading: string, setting: Setting): boolean {
  const isStated = setting.specimen === 'blood' ? !setting.mayHaveEnded : !!setting.specimen;
  if (isStated || !words.STRIP_READING.test(reading)) return false;
  const inBlood = identify({ ...test, specimen: null });
  if (inBlood?.specimen !== 'blood') return false;
  return (
    /^(?:bilirubin|hemoglobin)$/.test(inBlood.key) || !!identify({ ...test, specimen: 'urine' })
  );
}

/** The specimen of a test under a heading, and whether the heading leaves it open. */
export function specimenFor(
  test: Test,
  {
    specimen,
    mayHaveEnded = false,
    followsUrine,
  }: Pick<Setting, 'specimen' | 'mayHaveEnded' | 'followsUrine'>,
): { specimen: Specimen | null; isOpen: boolean } {
  if (specimen !== 'urine' && !followsUrine) return { specimen, isOpen: false };
  const [inBlood, inUrine] = [
    identify({ ...test, specimen: null }),
    identify({ ...test, specimen: 'urine' }),
  ];
  // The table has no blood pH, but blood gases print one.
  const isUrineOnly = !!inUrine && inBlood === inUrine && inUrine.key !== 'urine_ph';
  if (followsUrine) return { specimen, isOpen: !!inUrine && !isUrineOnly };
  if (isUrineOnly || URINE_UNIT.test(test.unit) || specimenOf(test.name) === 'urine')
    return { specimen, isOpen: false };
  const panel = bloodPanelOf(test);
  if (!panel) return { specimen, isOpen: mayHaveEnded };
  if (ONLY_IN_BLOOD.test(panel) || (mayHaveEnded && BLOOD_CELLS.test(panel)))
    return { specimen: null, isOpen: false };
  return { specimen, isOpen: mayHaveEnded || !OFTEN_IN_URINE.test(panel) };
}
