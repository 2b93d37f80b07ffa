import { EXTRACTION_FAILURES, type ExtractionFailure } from '@govproc/core/extraction';
import { LIMITS } from '@govproc/core/limits';
import { errorCode } from '../platform/errors';

const MESSAGES: Record<ExtractionFailure, string> = {
  password_needed: 'The PDF needs a password',
  wrong_password: 'The password does not open the PDF',
  unreadable: 'The file is damaged, or is not a PDF or a legible photo',
  not_a_report: 'No lab results were found in the file',
  too_many_pages: `A study may have ${LIMITS.studyPages} pages at most`,
  too_many_values: `A study may have ${LIMITS.studyValues} values at most`,
  interrupted: 'Reading stopped before the end',
};

/** Why a report cannot be read. It is told by its code, since a class does not leave a worker. */
export const unreadable = (code: ExtractionFailure) =>
  Object.assign(new Error(MESSAGES[code]), { code });

export const failureOf = (error: unknown) =>
  EXTRACTION_FAILURES.find((failure) => failure === errorCode(error));
