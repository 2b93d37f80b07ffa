import { HEADING, MACHINE_WORDS, STAGE_DIRECTION } from './words';

/** What a description or a caption says, taken apart. */
export interface Wording {
  /** The number under which the form prints it, such as `12B`. */
  item?: string;
  sentences: string[];
}

const MAX_LABEL = 80;
const MAX_TEXT = 2000;
const ITEM =
  /(?<=^|[.:)?]\s+|\n\s*)(?<!(?:no|item|line)\.\s+)(\d{1,2})(?:\.? ?([A-Za-z])(?=[.\d]))?(?:\.? ?(\d)(?=\.))?[.)]\s+(?=\S)/g;
const SENTENCE_END =
  /(?<=[.?]|[.?]["”)])(?<!\b(?:\p{L}|no|nos|apt|st|etc|núm|dr|mr|mrs|ms|sr|jr)\.)\s+(?![^()]*\))(?![\p{Ll}(])|\s*\n\s*/gu;
const SHORT_WORDS = new Set(
  (
    'a all an and any are as at be box by did do for has how if in is it last may new no not now of on one or out own pay per sex ' +
    'the to two use was who why yes you can but non war us age day end job tax al con de del el en es la las los o para por que se si su un y'
  ).split(' '),
);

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

export const capitalized = (text: string) =>
  text.replace(/^\p{Ll}/u, (letter) => letter.toUpperCase());

/** Capitals shout on a screen. Short words that are not common ones are taken for initials. */
export function calmed(text: string): string {
  if (!/\p{Lu}{4}|^(YES|NO|S[ÍI])\b/u.test(text)) return text;
  const calm = (word: string) => {
    const isWord =
      word.length > 3
        ? /[AEIOUYÁÉÍÓÚ]/.test(word) && !/^([IVX]+|Y+|A+)$/.test(word)
        : SHORT_WORDS.has(word.toLowerCase());
    return isWord && word.length > 1 ? word.toLowerCase() : word;
  };
  const lowered = text
    .replace(/(?<!\p{L})\p{Lu}+(?:['’]S|\(S\))?(?!\p{L})/gu, calm)
    .replace(/(?<=\p{Ll} )A(?= \p{Ll})/gu, 'a');
  return lowered.replace(/(?<=^|: |- )\p{Ll}/gu, (letter) => letter.toUpperCase());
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

export function readWording(raw: string): Wording {
  const text = joinInitials(
    raw
      .slice(-MAX_TEXT)
      .replace(/\r+/g, '\n')
      .replace(/[^\S\n]+|_+|(?:\s?\.){3,}/g, ' '),
  ).trim();
  const coded = /^([A-Z]\d{1,2})[.:] /.exec(text);
  const marker = coded ?? [...text.matchAll(ITEM)].at(-1);
  const rest = marker ? text.slice(marker.index + marker[0].length) : text;
  const all = rest
    .split(SENTENCE_END)
    .map((sentence) =>
      sentence.replace(/\s+/g, ' ').replace(/^[\s*•-]+|(?: check ?box)?[\s.:*,]*$/gi, ''),
    )
    .map((sentence) =>
      sentence.replace(/^\(([^()]*)\)(?=:|$)/, '$1').replace(/(?<=\p{L})\(\d\)/gu, ''),
    )
    .map((sentence) => sentence.replace(/^Select (?=\p{Lu})/u, ''))
    .map((sentence) => sentence.replace(/^enter (?:first|last) \w+ digits of /i, ''))
    .filter((sentence) => /\p{L}/u.test(sentence) && !STAGE_DIRECTION.test(sentence));
  // A description that opens a section repeats its heading and instructions first.
  const opens =
    !marker && all.length > 1 && HEADING.test(all[0] ?? '') && !/^\w+ [A-Z]$/.test(all[0] ?? '');
  const sentences = (opens ? all.slice(-1) : all).map((sentence) =>
    capitalized(
      calmed(
        sentence
          .replace(/^section \w+: /i, '')
          .replace(/^(?:enter|provide|introduzca|escriba|indique) (?:the |el |la )?/i, ''),
      ),
    ),
  );
  return { item: marker?.slice(1).join('').toUpperCase(), sentences };
}

export const withoutAsides = (text: string) => text.replace(/\s+\([^()]*\)?/g, '').trim() || text;

export function shortened(text: string, most = MAX_LABEL): string {
  if (text.length <= most) return text;
  const plain = withoutAsides(text);
  return plain.length <= most ? plain : `${plain.slice(0, most - 1).replace(/[\s,;]+\S*$/, '')}…`;
}

/** A short label, and as a hint the whole wording if the label leaves something out. */
export function labelOf({ item, sentences }: Wording): { label: string; hint?: string } {
  const [first = '', ...others] = sentences;
  const last = others.at(-1);
  const number = item ? `${item}. ` : '';
  const room = MAX_LABEL - number.length;
  // A short last sentence picks one box out of several under one caption.
  const detail =
    last && last.length <= 40 && !/^(if|si|see|do not)\b/i.test(last) ? last : undefined;
  const topic = detail
    ? shortened(withoutAsides(first), room - detail.length - 2)
    : shortened(first, room);
  const label = detail ? `${topic}${topic.endsWith('?') ? '' : ':'} ${detail}` : topic;
  const isWhole = detail
    ? others.length === 1 && !topic.endsWith('…')
    : others.length === 0 && topic === first;
  const whole = sentences.map((sentence) => (sentence.endsWith('?') ? sentence : `${sentence}.`));
  return {
    label: number + label,
    hint: isWhole ? undefined : whole.slice(topic === first ? 1 : 0).join(' '),
  };
}
