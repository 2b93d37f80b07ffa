import { best } from '../pages/word';
import type { Line } from './lines';
import type { Patient } from './patient';
import type { LabelledRange } from './ranges';
import * as words from './vocabulary';

function sexOf(label: string, all: string): Patient['sex'] {
  const [male, female] = [words.MALE.test(label), words.FEMALE.test(label)];
  if (male || female) return male === female ? undefined : male ? 'male' : 'female';
  // M is "mujer" beside H, and "male" beside F.
  const hasH = /(?<![a-z])[hv](?![a-z])/.test(all);
  if (/(?<![a-z])m$/.test(label)) return hasH && !words.FEMALE.test(all) ? 'female' : 'male';
  return /^[hv]$/.test(label) && /(?<![a-z])m(?![a-z])/.test(all) ? 'male' : undefined;
}

function fitOfAge({ label }: LabelledRange, age: number | undefined): number {
  const span = label.find(({ kind }) => kind === 'age');
  if (!span) return 0;
  if (!/[\d ](y|ano)/.test(span.plain)) return -8;
  const [low, high] = [Number(span.low ?? 0), Number(span.high ?? Infinity)];
  if (age === undefined) return high <= 18 ? -8 : 0;
  return age >= low && age <= high ? 2 : -8;
}

export const labelOf = ({ label }: LabelledRange) => label.map(({ plain }) => plain).join(' ');

/**
 * The range that holds for the patient: of their sex and age, and the desirable tier. Where the
 * report does not tell which, there is none, and `choices` holds those that it may be.
 */
export function chooseRange(ranges: LabelledRange[], patient: Patient, line?: Line) {
  const all = ranges.map(labelOf).join(' ');
  const firstBeside = ranges.find(({ range }) => range.line === line);
  const scored = ranges.map((found) => {
    const label = labelOf(found);
    const sex = sexOf(label, all);
    const isBeside = found.range.line === line;
    const isBad = words.BAD_TIER.test(label) && !(isBeside && ranges.length === 1);
    const ofSex = !sex || !patient.sex ? 0 : sex === patient.sex ? 3 : -16;
    const isOpen =
      (sex && !patient.sex) ||
      words.PHASE.test(label) ||
      (patient.age === undefined && found.label.some(({ kind }) => kind === 'age'));
    // A cell after the range that names no tier is the method, or the code of the lab.
    const [word] = found.label;
    const isBare = !word || (!isOpen && word.after === 'cell' && word.from > found.range.from);
    const isOwn = found === firstBeside && isBare;
    const tier = isBad ? -8 : words.GOOD_TIER.test(label) ? 2 : isOwn ? 2.5 : 0;
    const fit = ofSex + fitOfAge(found, patient.age);
    return { found, isOpen, isTheirs: fit >= 0, score: tier + fit };
  });
  const top = best(scored, ({ score }) => score);
  const fitting = scored.filter(({ isTheirs }) => isTheirs).map(({ found }) => found);
  if (!top || top.score < 0) return { fitting, choices: [] };
  const equals = scored.filter(({ score, isOpen }) => isOpen === top.isOpen && score === top.score);
  const choices = equals.map(({ found }) => found);
  if (top.isOpen && choices.length > 1) return { fitting, choices };
  // Labels that we do not know, such as "morning" and "evening". Labs put the usual one first.
  const isUnsure = top.score === 0 && choices.filter(({ label }) => label.length > 0).length > 1;
  return { fitting, chosen: top.found, choices: isUnsure ? choices : [] };
}
