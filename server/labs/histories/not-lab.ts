import { identify, isKnownTest, recogniseUnit } from '@govproc/core/analytes';
import { fold } from '@govproc/core/language';
import type { Printed } from '../layout/interpret';
import { OF_THE_BODY } from '../layout/vocabulary';

const OF_THE_VISIT =
  /^(?:fasting|fasted|ayunas?|ayuno|id|no|n|row|index|unnamed.*|sexo?|gender|year|month|week|visit.*|.* id)$/;
const BODY_UNIT =
  /^(?:kgs?|lbs?|\[lb_av\]|cm|in|\[in_i\]|kg\/m\^?[2²]|bpm|lpm|(?:beats|breaths|\{[a-z]+\})?\/min|mm ?\[?hg\]?|(?:°|deg ?)?[cf]|mg|cc|ms|l\/min|cel|\[degf\]|h|hrs?|hours|horas|steps|kcal|\{score\}|years|a)$/;

/**
 * Whether something that a file lists is a lab result. People keep their weight, sleep and blood
 * pressure in the same table. Null where nothing tells.
 */
export function isLabResult(printed: Printed): boolean | null {
  const { name, unit, ranges, known, specimen } = printed;
  const plain = fold(name).replace(/[_?¿]/g, ' ').trim();
  if (OF_THE_VISIT.test(plain) || (BODY_UNIT.test(fold(unit)) && !identify(printed))) return false;
  if (isKnownTest(name) || identify(printed)) return true;
  const isOfSample = /\/volume/.test(recogniseUnit(unit)?.dimension ?? '');
  if (OF_THE_BODY.test(plain) && !isOfSample) return false;
  const isLabUnit = recogniseUnit(unit) !== null || unit.includes('/');
  return isLabUnit || ranges.length > 0 || known?.refText || specimen ? true : null;
}
