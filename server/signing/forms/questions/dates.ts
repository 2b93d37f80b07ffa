import { inherited } from '../../pdf/fields';
import type { PdfFile } from '../../pdf/syntax/pdf-file';
import { readText } from '../../pdf/syntax/values';
import { ownName, withoutAsides, wordsOfName } from '../reading/describe';
import type { Blank } from '../reading/read-blanks';
import { DATE, DATE_PARTS, NOT_ONLY_DATE } from '../reading/words';
import { usualDateFormat } from '../template-values';

const PRINTED_FORMAT = /(?<!\p{L})(?:(?:dd|jj|mm|yyyy|aaaa|yy|aa)[-/. ]{0,3}){3}(?!\p{L})/iu;

/** The parts of a date that a text names, in its order. */
const partsIn = (text: string) =>
  Object.entries(DATE_PARTS)
    .map(([part, words]) => ({ part, at: text.search(words) }))
    .filter(({ at }) => at >= 0)
    .sort((a, b) => a.at - b.at)
    .map(({ part }) => part);

function statedFormat(text: string): string | undefined {
  const printed = PRINTED_FORMAT.exec(text)?.[0]
    .toUpperCase()
    .replace(/A/g, 'Y')
    .replace(/J/g, 'D');
  const parts = printed?.match(/DD|MM|YYYY|YY/g) ?? (DATE.test(text) ? partsIn(text) : []);
  const isWhole = new Set(parts.map((part) => part[0])).size === 3;
  return isWhole ? parts.join(/[-/.]/.exec(printed ?? '')?.[0] ?? '/') : undefined;
}

const allSaidOf = ({ field, caption }: Blank) => `${field.description} ${caption?.text ?? ''}`;

function partOf({ field, caption }: Blank): string | undefined {
  const lastSentence = field.description.split(/\.\s+(?=\S)/).at(-1) ?? '';
  const name = wordsOfName(ownName(field.name)).replace(/(day|month|year)$/, ' $1');
  const part = [lastSentence, name, caption?.text ?? '']
    .map(partsIn)
    .find((parts) => parts.length === 1)?.[0];
  return part === 'YYYY' && field.maxLength === 2 ? 'YY' : part;
}

/** The format of a date in a sentence: "a __ de __ de 20__", or "this __ day of __, 20__". */
export function spelledOutFormat([day, month, year]: Blank[]): string | undefined {
  if (!day || !month || !year) return undefined;
  const between = `${day.sheet.textBetween(day.box, month.box)}|${day.sheet.textBetween(month.box, year.box)}`;
  const found = /^(?:de\|del?|day of\|)\W*(20)?$/i.exec(between);
  return found ? `DD/MM/${found[1] ? 'YY' : 'YYYY'}` : undefined;
}

/** The format of three boxes in a row, if they are one date. */
export function splitDateFormat(row: Blank[], locale: string): string | undefined {
  const [first] = row;
  if (!first || row.length !== 3) return undefined;
  const spelledOut = spelledOutFormat(row);
  if (spelledOut) return spelledOut;
  const parts = row.map(partOf);
  if (parts.every(Boolean) && new Set(parts.map((part) => part?.[0])).size === 3)
    return parts.join('/');
  const lengths = row.map(({ field }) => field.maxLength).join('');
  if (!DATE.test(allSaidOf(first)) || !['224', '422', '222'].includes(lengths)) return undefined;
  if (lengths === '422') return 'YYYY/MM/DD';
  const format = (statedFormat(allSaidOf(first)) ?? usualDateFormat(locale)).replace(/\W/g, '/');
  return format.replace(/Y+/, lengths === '222' ? 'YY' : 'YYYY');
}

/** The format of a box that takes a whole date and nothing else. `room` is in characters. */
export function dateFormatOf(file: PdfFile, blank: Blank, room: number, locale: string) {
  const { field, wording } = blank;
  const script = readText(file.get(inherited(file, field.widgets[0].dict, 'AA'), 'F', 'JS'));
  const scripted = /AFDate_FormatEx\("([^"]*)"/.exec(script)?.[1]?.replace(/\b[md]\b/g, '$&$&');
  const subject = withoutAsides(wording.sentences.at(-1) ?? '');
  const isDate =
    DATE.test(subject) &&
    subject.length < 45 &&
    !NOT_ONLY_DATE.test(subject) &&
    !/\?|[my]{2}\W[ya]{2}/i.test(wording.sentences.join(' ').replace(PRINTED_FORMAT, ''));
  const stated =
    statedFormat(scripted ?? '') ??
    statedFormat(field.description) ??
    (isDate || blank.source === 'print'
      ? statedFormat(blank.caption?.text.slice(0, 100) ?? '')
      : undefined);
  const isPart = !stated && partsIn(`${field.description} ${subject}`).length > 0;
  const format = stated ?? (isDate && !isPart && !scripted ? usualDateFormat(locale) : undefined);
  const bare = format?.replace(/\W/g, '');
  const fitting = [format, bare, bare?.replace('YYYY', 'YY')].find(
    (form) => form && form.length <= room,
  );
  return fitting ? { format: fitting, isGuess: !stated } : undefined;
}
