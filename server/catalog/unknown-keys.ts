import { feeSchema, officeSchema, procedureSchema } from '@govproc/core/catalog';
import { remembered } from '@govproc/core/remembered';
import { isMisspelling } from '@govproc/core/search';
import type { z } from 'zod';
import { columnNamed } from './files/headers';
import { CatalogFileError, quote } from './files/problem';

/** The server adds these to what it serves, so they come back in an edited copy. */
export const SERVED = ['agencyId', 'version'];
/** What decides who may file, and with what. It must not be lost under another name. */
const GUARD = /^(?:needs|require|guestAllowed|fields|notices|signers|opensOn|closesOn)/;
const MOST_IGNORED = 1000;

const letters = (key: string) => key.toLowerCase().replace(/[^\p{L}\d]/gu, '');

/** Which of the `known` keys an unknown one may stand for. */
export function keysMeant(key: string, known: string[]): string[] {
  const same = known.filter((it) => letters(it) === letters(key));
  if (same.length > 0) return same;
  const column = columnNamed(key);
  return known.filter(
    (it) => isMisspelling(letters(key), letters(it)) || (it === column && GUARD.test(it)),
  );
}

type Path = (string | number)[];
type Keyed = Record<string, unknown>;
type Valid = Keyed & { items: (Keyed & { fee?: Keyed; offices?: Keyed[] })[] };

/**
 * The keys that the schema passed over in a valid body. One that stands for a key of ours which is
 * not there is `misspelt`. The others are taken for a back-office's own, and are `ignored`.
 */
export function unknownKeys(valid: unknown, bodyKeys: string[]) {
  const body = valid as Valid;
  const misspelt: z.core.$ZodIssue[] = [];
  const ignored = new Set<string>();

  function checkerOf(known: string[], prefix = '') {
    const meanings = remembered(MOST_IGNORED, (key: string) => keysMeant(key, known));
    return (value: Keyed = {}, path: Path) => {
      for (const key in value) {
        if (known.includes(key) || value[key] === null) continue;
        const meant = meanings(key).find((it) => !(it in value));
        const message = `Unknown key ${quote(key)}. Did you mean "${meant}"?`;
        if (meant) misspelt.push({ code: 'custom', path: [...path, key], message });
        else ignored.add(prefix + key);
        if (ignored.size > MOST_IGNORED) {
          throw new CatalogFileError(`The catalog has over ${MOST_IGNORED} unknown keys`);
        }
      }
    };
  }
  const checkProcedure = checkerOf([...Object.keys(procedureSchema.shape), ...SERVED]);
  const checkFee = checkerOf(Object.keys(feeSchema.shape), 'fee.');
  const checkOffice = checkerOf(Object.keys(officeSchema.shape), 'offices.');

  checkerOf(bodyKeys)(body, []);
  body.items.forEach((item, at) => {
    checkProcedure(item, ['items', at]);
    checkFee(item.fee, ['items', at, 'fee']);
    item.offices?.forEach((office, which) => checkOffice(office, ['items', at, 'offices', which]));
  });
  return { misspelt, ignored: [...ignored] };
}
