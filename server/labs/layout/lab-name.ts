import { fold } from '@govproc/core/language';
import { best, median } from '../pages/word';
import { cellsOf, type Line, textIn, wordsIn } from './lines';
import { anyOf, PAPERWORK, SENTENCE } from './vocabulary';

const INSTITUTION =
  /(?<![a-z])lab|labs?(?![a-z])|laborator|diagnostic|patholog|hospital|(?<!sub)clinic|health|salud|medical|institut|cent(?:er|re|ro)|sanatorio/;
/** Words that make a title or a department, but not the name of a place. */
const GENERIC = new RegExp(
  `(?<![a-z])${anyOf(`
    laborator(?:y|ies|ios?)|labs?|clinic(?:al|[oa]s?)|analisis|pathology|medical|servicio|department|departamento
    performing|final|(?:bio)?quimica|(?:bio)?chemistry|cent(?:er|re|ro)|health|de|del|of|the|y|and
  `)}(?![a-z])`,
  'g',
);
const NOT_THE_LAB =
  /report|result|informe|technician|pathologist|director|(?<![a-z])(?:no|tests?|notes?|comments?|information|history)(?![a-z])|@|www|\.com/;
const LABEL = new RegExp(
  `^.*?${anyOf('laborator(?:y|io)|lab(?: name)?|(?:performed|processed|tested) (?:at|by)|realizados? (?:por|en)')} ?:-? ?(?=\\S)`,
);
const ORDERED_BY =
  /^(?:ordering|ordered by|referring|referred by|client|collected at|procedencia|solicitante)/;
const TOP_LINES = 6;

/** The lab's name: the most prominent words that sound like an institution, or the letterhead. */
export function labNameOf(lines: Line[], firstResult?: Line): string | null {
  const usual = median(lines.map(({ size }) => size));
  const candidates = lines.flatMap((line, index) => {
    const isTop =
      index < TOP_LINES && (line.page < (firstResult?.page ?? 0) || line.y < (firstResult?.y ?? 0));
    if (!isTop && !INSTITUTION.test(line.plain)) return [];
    if (ORDERED_BY.test(line.plain) || ORDERED_BY.test(lines[index - 1]?.plain ?? '')) return [];
    return cellsOf(line).flatMap((cell) => {
      const label = LABEL.exec(line.plain.slice(cell.from, cell.to))?.[0] ?? '';
      const parts = textIn(cell)
        .slice(label.length)
        .split(/ [-·•] |, (?=\d|LLC|Inc)|(?: \S+)?: /);
      const part = parts.find((piece) => INSTITUTION.test(fold(piece))) ?? parts[0] ?? '';
      const name = part.replace(/^(?:©|\(c\))?  ?(?:\d{4} ?- ?)?\d{4} |[®™]|[\s,.]+$/g, '').trim();
      const plain = fold(name);
      const prominence = Math.min(2, (wordsIn(cell)[0]?.size ?? usual) / usual);
      const isNamed = INSTITUTION.test(plain) || label !== '';
      const isName =
        /[a-z]{3}/.test(plain.replace(GENERIC, '')) &&
        name.length <= 70 &&
        (isTop || label !== '' || !/ \p{Ll}{6}/u.test(name)) &&
        !/^\p{Ll}+[ ,]|:$/u.test(name) &&
        cell.to - cell.from <= 110 &&
        !/\d{3}/.test(plain) &&
        !NOT_THE_LAB.test(plain) &&
        !SENTENCE.test(plain) &&
        (isNamed ||
          (index < 2 && prominence > 1.25 && parts.length === 1 && !PAPERWORK.test(line.plain)));
      const score = prominence + (isNamed ? 2 : 0) + (isTop ? 1.5 : 0) + (label ? 1.5 : 0);
      return isName ? { name, score } : [];
    });
  });
  // A web or mail address often spells the name, and tells it from a branch or a department.
  const domains = lines.flatMap(({ plain }) => /(?:www\.|@)([a-z]{5,})\./.exec(plain)?.[1] ?? []);
  const isInAddress = (name: string) =>
    domains.some((domain) => fold(name).replaceAll(' ', '').includes(domain));
  // A letterhead comes again on each page, and a name in a note does not.
  const times = new Map<string, number>();
  for (const { name } of candidates) times.set(name, (times.get(name) ?? 0) + 1);
  const weight = ({ name, score }: (typeof candidates)[number]) =>
    score + (isInAddress(name) ? 2 : 0) + Math.min(0.5, 0.1 * (times.get(name) ?? 0));
  return best(candidates, weight)?.name ?? null;
}
