import { DIRECTIVE, HEADING, INITIALS, MACHINE_WORDS, REMARK, STAGE_DIRECTION } from './words';

/** What a description or a caption says, taken apart. */
export interface Wording {
  /** The number under which the form prints it, such as `12B`. */
  item?: string;
  sentences: string[];
  /** What picks this box out of several under one caption. */
  detail?: string;
}

const MAX_LABEL = 80;
const MAX_TEXT = 2000;
const ITEM =
  /(?<=^|[.:)?]\s+|\n\s*)(?<!(?:no|item|line)\.\s+)(\d{1,2})(?:\.? ?([A-Za-z])(?=[.\d]))?(?:\.? ?(\d)(?=\.))?[.)](?:\s+(?=\S)|(?=[A-Z][A-Za-z]{2}))/g;
const SENTENCE_END =
  /(?<=[.?]|[.?]["”)])(?<!\b(?:\p{L}|apt|st|etc|núm|dr|mr|mrs|ms|sr|jr|nos?)\.|(?:^|\. )\p{L}{2,3}\.)\s+(?![^()]*\))(?![\p{Ll}(])|\s*\n\s*/gu;
/** `Date_OfBirth[0]` as `Date Of Birth`. */
export const wordsOfName = (name: string) =>
  name
    .replace(/\[\d+\]/g, '')
    .replace(
      /(?<=\p{Ll})(?=\p{Lu})|(?<=\p{Lu})(?=\p{Lu}\p{Ll}{2})|(?<=\p{L})(?=\d)|[\s_#-]+/gu,
      ' ',
    )
    .trim();

export const ownName = (name: string) =>
  name.split(/(?<!\\)\.(?=\S)/).findLast((part) => /\p{L}/u.test(part)) ?? name;

export const saysSomething = (text: string) =>
  /\p{L}/u.test(wordsOfName(text).replace(MACHINE_WORDS, '')) || /\p{Lo}/u.test(text);

const capitalized = (text: string) => text.replace(/^\p{Ll}/u, (letter) => letter.toUpperCase());

/** Capitals shout on a screen. One word of them among others, or one with no vowel, is initials. */
export function calmed(text: string): string {
  if (!/\p{Lu}{4}|^(YES|NO|S[ÍI])\b|\p{Lu}{2} \p{Lu}{2}/u.test(text)) return text;
  const calm = (word: string) =>
    /^[A-Z]$|^\(|^[^AEIOUYÁÉÍÓÚÀÈ]+$|^([IVX]+|Y+|A+)$|^(?![BCDFGPTW]R|[BCFPS]L|[CSTW]H|S[KPT]|TW)[^AEIOUY]{2}[AEIOU]$/.test(
      word,
    ) || INITIALS.test(word)
      ? word
      : word.toLowerCase();
  const isAllCapitals = !/\p{Ll}/u.test(withoutAsides(text));
  const lowered = text
    .replace(/(?<!\p{L})\p{Lu}[^\p{Ll}]*(?!\p{L})/gu, (run) =>
      isAllCapitals || /\p{Lu}{2} \p{Lu}{2}|\p{Lu}{6}|^(YES|NO|NOT|OR|AND|ONLY)\b/u.test(run)
        ? run.replace(/\(\p{Lu}{2,5}\)|\p{Lu}+(?:['’]S\b|\(S\))?/gu, calm)
        : run,
    )
    .replace(/(?<=\p{Ll} )[AYOE](?= \p{Ll})|(?<= )[DL](?=['’]\p{Ll})/gu, (letter) =>
      letter.toLowerCase(),
    );
  return lowered.replace(/(?<=^|: |- |^\w{1,4}[.)] )\p{Ll}/gu, (letter) => letter.toUpperCase());
}

/** Descriptions spell initials out for screen readers: `S S N`, `V. A.` */
const joinInitials = (text: string) =>
  text
    .replace(/(?<![\p{L}\d'’-])(?:[A-Z] ){1,6}[A-Z](?![\p{L}-]|\.\p{L})/gu, (letters) =>
      letters.replaceAll(' ', ''),
    )
    .replace(
      /(\d\. [A-Z]\. (?=(?:[A-Z]\. ){2}))?(?<![\p{L}\d])((?:[A-Z]\. ){1,4}[A-Z]\.)/gu,
      (_, item = '', letters: string) => item + letters.replace(/[. ]/g, ''),
    );

/** Takes off the numbers, boxes and signs that are printed around a caption. */
const trimmed = (sentence: string) =>
  sentence
    .replace(/\s+/g, ' ')
    .replace(/^[\s*•,.;{-]+|^\(?[a-z]\) |(?: check ?box| ?\[\d+\]| Row ?\d+)?[\s.:*,$€]*$/gi, '')
    .replace(/^[a-z] (?=\p{Lu}\p{Ll})/u, '')
    .replace(/^\(([^()]*)\)(?=:|$)/, '$1')
    .replace(/(?<=\p{L}) ?\(\d{1,2}\)/gu, '')
    .replace(/^enter (?:first|last) \w+ digits of /i, '');

export function readWording(raw: string): Wording {
  const text = joinInitials(
    raw
      .slice(-MAX_TEXT)
      .replace(/\r+/g, '\n')
      .replace(/[^\S\n]+|_+|(?:\s?\.){3,}/g, ' ')
      .replace(/(?<=^|\. )Line (?=\d{1,2}[a-z]?\. +(?!Enter as)\S)/g, '')
      .replace(/^(\d{1,2}[a-z]?) (?=\p{Lu}\p{L})/u, '$1. '),
  ).trim();
  const coded = /^([A-Z]\d{1,2})[.:] /.exec(text);
  const marker =
    coded ??
    [...text.matchAll(ITEM)].findLast(({ index, 0: found }) =>
      /\p{L}{2}/u.test(text.slice(index + found.length)),
    );
  const item = marker?.slice(1).join('').toUpperCase();
  const rest = marker ? text.slice(marker.index + marker[0].length) : text;
  // The number is often printed again beside the box.
  const all = rest
    .replace(/[\s.]+(\d{1,2})[a-z]?\.?$/, (again, number) =>
      parseInt(item ?? '') === Number(number) ? '' : again,
    )
    .split(SENTENCE_END)
    .map(trimmed)
    .filter((sentence) => /\p{L}/u.test(sentence) && !STAGE_DIRECTION.test(sentence));
  // A description that opens a section repeats its heading and instructions first.
  const opens =
    !marker && all.length > 1 && HEADING.test(all[0] ?? '') && !/^\w+ [A-Z]$/.test(all[0] ?? '');
  const kept = opens
    ? all.slice(
        Math.max(
          1,
          all.findLastIndex((one) => !REMARK.test(one) || DIRECTIVE.test(one)),
        ),
      )
    : all;
  const plain = (sentence: string) =>
    capitalized(
      calmed(
        sentence
          .replace(/^section \w+: /i, '')
          .replace(DIRECTIVE, '')
          .replace(/(?<!sign) here$/i, ''),
      ),
    );
  const isDetail = (sentence: string, at: number) =>
    DIRECTIVE.test(sentence)
      ? sentence.length <= 70
      : at === kept.length - 1 && sentence.length <= 40 && !REMARK.test(sentence);
  const detail = kept.findLast((sentence, at) => at > 0 && isDetail(sentence, at));
  return { item, sentences: kept.map(plain), detail: detail && plain(detail) };
}

/** A blank inside a sentence is asked for by the words that lead up to it. */
export function leadingUp(wording: Wording): Wording {
  const [first, ...others] = wording.sentences;
  const last = others.at(-1) ?? first;
  if (!last || wording.sentences.join(' ').length <= MAX_LABEL / 2 || REMARK.test(last))
    return wording;
  const room = MAX_LABEL - 6;
  const end =
    withoutAsides(last).length > room ? `…${last.slice(-room).replace(/^\S*\s/, '')}` : last;
  return { item: wording.item, sentences: [end] };
}

export const withoutAsides = (text: string) =>
  text.replace(/\s+\((?:[^()]|\([^()]*\))*\)?/g, '').trim() || text;

export function shortened(text: string, most = MAX_LABEL): string {
  if (text.length <= most) return text;
  const plain = withoutAsides(text);
  return plain.length <= most ? plain : `${plain.slice(0, most - 1).replace(/[\s,;]+\S*$/, '')}…`;
}

/** A short label, and as a hint the whole wording if the label leaves something out. */
export function labelOf({ item, sentences, detail }: Wording): { label: string; hint?: string } {
  const number = item ? `${item}. ` : '';
  const room = MAX_LABEL - number.length;
  const others = sentences.filter((sentence, at) => at === 0 || sentence !== detail);
  const [first = ''] = others;
  const part = detail && shortened(detail, room / 2 + 10);
  const space = part ? room - part.length - 2 : room;
  const isHeading = (text: string) => withoutAsides(text).length <= space && !REMARK.test(text);
  // A numbered item is headed by its first sentence, and anything else by the nearest.
  const before = others.slice(0, Math.max(1, sentences.indexOf(detail ?? '')));
  const heading = part && (item ? before.find(isHeading) : before.findLast(isHeading));
  const topic = shortened(part ? withoutAsides(heading || first) : first, space);
  const isAlone = !heading && REMARK.test(first) && !first.endsWith('?');
  const label = !part
    ? topic
    : isAlone || part.toLowerCase().includes(topic.toLowerCase())
      ? part
      : `${topic}${topic.endsWith('?') ? '' : ':'} ${part}`;
  const left = others.filter((sentence) => !label.includes(sentence));
  const hint = left
    .map((sentence) => (sentence.endsWith('?') ? sentence : `${sentence}.`))
    .join(' ');
  return { label: number + label, hint: hint || undefined };
}
