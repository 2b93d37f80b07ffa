import { identify, isKnownTest, recogniseUnit } from '@govproc/core/analytes';
import { fold } from '@govproc/core/language';
import type { Printed } from '../layout/interpret';
import { anyOf } from '../layout/vocabulary';

const OF_THE_BODY = new RegExp(
  `(?<![a-z])${anyOf(`
    weight|peso|height|talla|estatura|altura|bmi|imc|body (?:mass|fat|surface|temp[a-z]*)|masa (?:corporal|muscular)|grasa corporal
    waist|cintura|hips?|cadera|circumference|perimetro|blood pressure|[sd]?bp|(?:tension|presion)(?: arterial)?|ta[sd]?
    s[iy]stolic[ao]?|diastolic[ao]?|sys|dia|pulse|pulso|heart rate|r?hrv?|frecuencia|respirat(?:ory|ion)|temp(?:erature|eratura)?
    spo2|oximetry|oxygen saturation|vo2(?: max)?|sleep|slept|sueno|steps|pasos|exercise|ejercicio|calories|calorias|mood|animo|pain|dolor
    cycle day|dia del ciclo|age|edad|doses?|dosis|dosage|medications?|medicacion|supplements?|cost|price|precio|costo?
    smok(?:ing|er)|tobacco|tabaco|survey|questionnaire|cuestionario|phq|gad 7|symptoms?|sintomas?|fasting hours|horas de ayuno
  `)}(?![a-z])`,
);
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
