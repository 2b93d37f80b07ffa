import { hasFlag } from '../pdf/boxes';
import type { SignableDocument } from '../pdf/open-signable';
import { askFor } from './questions/ask';
import type { Blank } from './reading/read-blanks';

/** What a citizen is asked to fill in a PDF sent for signing. `signField` is the box that they sign. */
export function inputsOf(
  { file, restrictions }: SignableDocument,
  blanks: Blank[],
  locale: string,
  signField?: string,
) {
  return askFor(
    file,
    blanks,
    locale,
    ({ field, isForOffice }) =>
      field.values.length === 0 &&
      field.name !== signField &&
      !restrictions.locks(field.name) &&
      (!isForOffice || hasFlag(field, 'required')),
  );
}
