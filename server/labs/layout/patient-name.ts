import { isSamePerson, type PrintedPatient, NOBODY } from '@govproc/core/extraction';
import { fold } from '@govproc/core/language';
import type { Calendar } from './collection-date';
import { apart, cellsOf, type Line, plainIn, type Span, textIn } from './lines';
import { isKnown } from './names';
import { anyOf, PAPERWORK, SENTENCE } from './vocabulary';

const WHOLE = anyOf(`
  patient(?:'s)?(?: name)?|(?:full )?name(?: of patient)?|paciente|cliente|usuario
  nombres?(?: completo| del? (?:la )?paciente| y apellidos?)?|apellidos?(?: y|,) nombres?
`);
const PART = anyOf('(?:first|last|given|family|sur|fore) names?|apellidos?');
export const NAME_LABEL = new RegExp(`^(?:${WHOLE}|${PART})$`);
const LABELLED = new RegExp(
  String.raw`(?:^|\t|[·,;] |(?<!\b(?:del?|al|of|the)) (?=pa[ct]iente?:))(?<label>${WHOLE}|${PART})\s*(?::\s*|\t)`,
  'g',
);
const ABOUT_PATIENT =
  /^(?:age|edad|sexo?|gender|d\.?o\.?b|nhc|mrn|date of birth|f(?:echa|\.) (?:de )?nac)/;
const COURTESY = /^(?:Mrs?|Ms|Miss|Sra?|Srta|Don|Doña|Dña)\.? \p{Lu}\S* \p{Lu}/u;
const NOT_A_PERSON =
  /lab|hospital|clinic|report|informe|result|detail|informa|datos|test$|unit|range|servic|patholog/;

const NAME_END = /\t|[(·|;]| - | \S*\d|, (?:born|nacid[oa]|aged?|edad|d\.?o\.?b)\b/i;

/** The name that some text opens with, up to the next field. */
function nameIn(text: string): string | undefined {
  const [field = ''] = text.replace(/^(\p{L}{1,4}\.)\t/u, '$1 ').split(NAME_END);
  const next = field
    .split(' ')
    .findIndex(
      (word, at, all) =>
        at > 0 &&
        (word.includes(':') ||
          (PAPERWORK.test(fold(word)) &&
            all.slice(at, at + 4).some((later) => later.includes(':')))),
    );
  const name = field
    .split(' ')
    .slice(0, next < 0 ? undefined : next)
    .join(' ')
    .replace(/[\s,]+$/, '');
  const isName = /^\p{L}[\p{L} .,'’^-]{2,80}$/u.test(name) && !SENTENCE.test(fold(name));
  const isLabel = PAPERWORK.exec(fold(name))?.index === 0;
  return isName &&
    !isLabel &&
    !isKnown(name) &&
    !NOT_A_PERSON.test(fold(name).replace(/ test$/, ''))
    ? name
    : undefined;
}

const cellUnder = (label: Span, line?: Line) =>
  line && line.y - label.line.y < 3 * line.size
    ? cellsOf(line).find((cell) => apart(cell, label) < 0)
    : undefined;

function nameOn(lines: Line[]): string | undefined {
  const fields = lines.flatMap((line) =>
    [...line.plain.matchAll(LABELLED)].flatMap(({ 0: found, index, groups }) => {
      // Without a colon, "Name" is as often the title of a column of tests.
      const isTitle = !found.includes(':') && /^(?:name|nombre)$/.test(groups?.label ?? '');
      const name = isTitle ? undefined : nameIn(line.text.slice(index + found.length));
      return name
        ? {
            name,
            isPart: /^(?:first|last|given|family|sur|fore|apellidos?$|nombres?$)/.test(
              groups?.label ?? '',
            ),
          }
        : [];
    }),
  );
  const [first, second] = fields;
  if (first)
    return first.isPart && second?.isPart && second.name !== first.name
      ? `${first.name} ${second.name}`
      : first.name;

  const top = lines.slice(0, 25);
  const underLabel = top.flatMap((line, index) =>
    cellsOf(line)
      .filter((cell) =>
        /^(?:patient(?: name)?|paciente|nombre del paciente):?$/.test(plainIn(cell)),
      )
      .flatMap((label) => cellUnder(label, top[index + 1]) ?? []),
  );
  // With no label, the name stands over the patient's age or number.
  const overDetails = top.flatMap((line, index) =>
    cellsOf(line).filter((cell) => {
      const under = top.slice(index + 1, index + 3).flatMap((next) => cellUnder(cell, next) ?? []);
      const isCapitalised = /^(?:\p{Lu}[\p{L}.,'’-]* ){1,5}\p{Lu}\p{L}+(?: \p{Lu}\.?)?$/u.test(
        textIn(cell),
      );
      return (
        isCapitalised &&
        cell.line.size <= 1.6 * (under[0]?.line.size ?? 0) &&
        ABOUT_PATIENT.test(under[0] ? plainIn(under[0]) : '')
      );
    }),
  );
  const beforeDetails = top.flatMap((line) => {
    const [first, next] = cellsOf(line);
    const isListed = first && /^\p{Lu}[\p{L} '’-]+, ?\p{Lu}[\p{L} .-]+$/u.test(textIn(first));
    return isListed && next && ABOUT_PATIENT.test(plainIn(next)) ? first : [];
  });
  const addressed = top.flatMap((line) =>
    COURTESY.test(line.text) ? (cellsOf(line)[0] ?? []) : [],
  );
  return [...underLabel, ...beforeDetails, ...overDetails, ...addressed]
    .map((cell) => nameIn(textIn(cell)))
    .find(Boolean);
}

/** Whose results each page holds. A file may join the reports of several people. */
export function patientsOn(pages: Line[][], calendar: Calendar): PrintedPatient[] {
  const people: PrintedPatient[] = [];
  let current: PrintedPatient | undefined;
  const byPage = pages.map((lines) => {
    const birth = lines.flatMap(calendar.datesOn).find(({ isBirth }) => isBirth);
    const [day = null, other] = birth ? calendar.possibleDays(birth) : [];
    const printed = { name: nameOn(lines) ?? null, birthDate: other ? null : day };
    if (!printed.name && !printed.birthDate) return current;
    current = [current, ...people].find((person) => person && isSamePerson(person, printed));
    if (!current) people.push((current = printed));
    current.name ??= printed.name;
    current.birthDate ??= printed.birthDate;
    return current;
  });
  return byPage.map((person) => person ?? people[0] ?? NOBODY);
}
