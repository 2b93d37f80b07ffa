import { EXTRACTION_FAILURES, type ExtractionFailure } from '@govproc/core/extraction';
import { LIMITS } from '@govproc/core/limits';
import { errorCode } from '../platform/errors';

const MESSAGES: Record<ExtractionFailure, string> = {
  password_needed: 'The PDF needs a password',
  wrong_password: 'The password does not open the PDF',
  unreadable: 'The file is damaged, or is not a legible photo',
  other_format:
    'The file is not a PDF, a JPEG or PNG photo, CSV, XLSX or FHIR JSON. Save it as one of those, with no password',
  no_lab_results: 'The file holds only other measurements, or results with no date or no value',
  not_a_report: 'No lab results were found in the file',
  too_many_pages: `A report may have ${LIMITS.reportPages} pages at most, and ${LIMITS.studyPages} of them scanned`,
  too_many_values: `A study may have ${LIMITS.studyValues} values at most`,
  too_many_results: `A file may hold ${LIMITS.importResults} results at most`,
  interrupted: 'Reading stopped before the end',
};

/** Why a report cannot be read. It is told by its code, since a class does not leave a worker. */
export const unreadable = (code: ExtractionFailure, message = MESSAGES[code]) =>
  Object.assign(new Error(message), { code });

export const failureOf = (error: unknown) =>
  EXTRACTION_FAILURES.find((failure) => failure === errorCode(error));
