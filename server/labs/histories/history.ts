import {
  type ExtractedValue,
  NO_QUESTIONS,
  type Omission,
  type PrintedPatient,
} from '@govproc/core/extraction';
import { commonMark, type DecimalMark } from '@govproc/core/forms';
import { LIMITS } from '@govproc/core/limits';
import { type StudyValueInput, studyValueInputSchema } from '@govproc/core/studies';
import { type Interpreted, interpret, numbersIn, type Printed } from '../layout/interpret';
import type { Patient } from '../layout/patient';
import type { DateOrder } from '../layout/printed-dates';
import { type Contents, type Dated, NOTHING_LEFT_OUT, studiesOf } from '../studies';
import { unreadable } from '../unreadable';
import { type Cells, printedOf } from './cells';
import { dateReader } from './dates';
import { isLabResult } from './not-lab';

/** When, where and of whom a result is. */
export interface Origin {
  /** As written. */
  date: string;
  lab?: string;
  patient: PrintedPatient & Patient;
  section?: string;
  page?: number;
  studyId?: string;
}

/** Collects the results of a spreadsheet or of a set of records, and reads them as one file. */
export function newHistory() {
  const leftOut = { ...NOTHING_LEFT_OUT };
  const found: { origin: Origin; printed?: Printed; isSure: boolean; stored?: StudyValueInput }[] =
    [];

  function keep(result: (typeof found)[number]) {
    if (found.push(result) > LIMITS.importResults) throw unreadable('too_many_results');
  }

  return {
    count: () => found.length,
    leaveOut: (reason: Omission) => void (leftOut[reason] += 1),

    /** `isLab` is for a file that says so itself. */
    add(cells: Cells, origin: Origin | undefined, isLab?: boolean) {
      if (cells.value === '') return;
      const printed = printedOf(cells);
      const belongs = printed && (isLab ?? isLabResult(printed));
      if (!printed) leftOut.noResult += /\p{L}/u.test(String(cells.value)) ? 1 : 0;
      else if (belongs === false) leftOut.notLab += 1;
      else if (!origin) leftOut.undated += 1;
      else keep({ origin, printed, isSure: belongs === true && !printed.isOdd });
    },

    /** A value from one of our own exports, which is taken as it is. */
    addStored: (stored: StudyValueInput, origin: Origin) => keep({ origin, stored, isSure: true }),

    finish(habits: { order?: DateOrder; mark?: DecimalMark } = {}): Contents {
      const dateOf = dateReader(
        found.map(({ origin }) => origin.date),
        habits.order,
      );
      const numbers = found.flatMap(({ printed }) =>
        [printed?.number, ...(printed?.ranges ?? []).map(({ range }) => range)].flatMap(numbersIn),
      );
      const mark = commonMark(numbers) ?? habits.mark;
      const results = found.flatMap(
        ({ origin, printed, stored, isSure }): Dated<ExtractedValue>[] => {
          const read: Interpreted | undefined =
            printed && interpret(printed, { patient: origin.patient, mark }).interpreted;
          const { data: value } = studyValueInputSchema.safeParse(read ?? stored);
          if (!value) leftOut.noResult += 1;
          if (!value) return [];
          const { name, birthDate } = origin.patient;
          const date = dateOf(origin.date);
          return [
            {
              ...date,
              lab: origin.lab?.slice(0, 200) || null,
              patient: { name, birthDate },
              // Dates that cannot be read are each asked about.
              studyId: origin.studyId ?? (date.date || date.dateDoubt ? undefined : origin.date),
              value: {
                ...NO_QUESTIONS,
                ...read,
                ...value,
                doubts: [...(isSure ? [] : (['unsure_layout'] as const)), ...(read?.doubts ?? [])],
                section: origin.section || null,
                page: origin.page ?? 1,
                strip: null,
              },
            },
          ];
        },
      );
      return { studies: studiesOf(results), leftOut, unreadPages: [], unreadTests: [] };
    },
  };
}

export type History = ReturnType<typeof newHistory>;
