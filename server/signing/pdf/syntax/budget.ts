import { MB } from '@govproc/core/limits';
import { TooComplexPdf } from './values';

/** About how many bytes of memory each takes once it is read. */
export const COST = { value: 40, dictionary: 200, entry: 100 };

const MAX_BYTES = 160 * MB;

/** The memory that reading one file may take. A few kilobytes can unpack to millions of objects. */
export class Budget {
  private spent = 0;

  get isHalfSpent() {
    return this.spent > MAX_BYTES / 2;
  }

  spend(bytes: number) {
    this.spent += bytes;
    if (this.spent > MAX_BYTES) throw new TooComplexPdf();
  }
}
