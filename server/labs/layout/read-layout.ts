import { NOBODY } from '@govproc/core/extraction';
import { commonMark } from '@govproc/core/forms';
import type { Word } from '../pages/word';
import { type Contents, NOTHING_LEFT_OUT, studiesOf } from '../studies';
import { calendarOf } from './collection-date';
import { datesDownIn } from './dates-down';
import { CONVINCING, type Finding, findingsOf } from './evidence';
import { numbersIn } from './interpret';
import { labNameOf } from './lab-name';
import { levelRows } from './level-rows';
import { linesOf } from './lines';
import { isKnown } from './names';
import { gatherNeighbours } from './neighbours';
import { inReadingOrder, parse } from './panels';
import { patientOf } from './patient';
import { patientsOn } from './patient-name';
import { withoutRepeats } from './repeats';
import { rowsOf } from './rows';
import { unreadText } from './unread';
import { type ReadValue, valueOf } from './values';
import { datesOfFindings } from './visits';
import { unwrapCells } from './wrapped-cells';

const isDose = (unit = '') => /^([mµμ]?g|iu|ui)$/.test(unit);

/** An invoice or a timetable has names and numbers too, but no test and no range with a unit. */
const showsReport = ({ name, unit, ranges, evidence, result, value }: Finding) =>
  (isKnown(name) && !isDose(unit?.plain) && (evidence >= CONVINCING || !result.isNumber)) ||
  (unit?.kind === 'unit' && (ranges.length > 0 || result.isInColumn)) ||
  /negativ|positiv|reactiv|detect/.test(value.plain);

/** Reads a report from the words on its pages, whether they came from a PDF or from OCR. */
export function readLayout(pages: Word[][]): Contents<ReadValue> {
  const byPage = pages.map((words, index) =>
    unwrapCells(linesOf(levelRows(words), index + 1)).map(parse),
  );
  const calendar = calendarOf(byPage.flat());
  const lines = byPage.flatMap(inReadingOrder);
  const datesDown = datesDownIn(lines, calendar);
  const rows = rowsOf(datesDown.others, calendar);
  gatherNeighbours(rows);
  const found = findingsOf([...rows, ...datesDown.rows], calendar);
  const findings = found.some(showsReport) ? found : [];

  const mark = commonMark(
    findings.flatMap(({ value, ranges }) =>
      [value, ...ranges.map(({ range }) => range)].flatMap(numbersIn),
    ),
  );
  const people = patientsOn(byPage, calendar);
  const facts = new Map(
    [...new Set(people)].map((person) => [
      person,
      patientOf(byPage.filter((_, index) => people[index] === person).flat()),
    ]),
  );
  const names = new Set(findings.flatMap(({ row }) => row.name));
  const dates = datesOfFindings(findings, calendar);
  const studies = studiesOf(
    [...dates].map(([finding, date]) => {
      const patient = people[finding.row.line.page - 1] ?? NOBODY;
      const value = valueOf(finding, { patient: facts.get(patient) ?? {}, mark }, names);
      return { ...date, patient, lab: null, value };
    }),
  );

  const labOn = (own = byPage.flat()) =>
    labNameOf(own, findings.find(({ row }) => row.line.page >= (own[0]?.page ?? 0))?.row.line);
  const lab = labOn();
  return {
    studies: studies.map((study) => ({
      ...study,
      // Reports of several labs may have been joined into one file.
      lab: (studies.length > 1 && labOn(byPage[(study.values[0]?.page ?? 1) - 1])) || lab,
      values: withoutRepeats(study.values),
    })),
    leftOut: { ...NOTHING_LEFT_OUT, undated: findings.length - dates.size },
    unreadPages: [],
    unreadTests: unreadText(lines, rows, findings),
  };
}
