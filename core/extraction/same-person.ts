import { fold } from '../language';

interface Person {
  name: string | null;
  birthDate?: string | null;
}

const NOT_A_NAME = /^(?:mrs?|ms|miss|mx|dra?|srt?a?|don|dona|de|del|la|las|los|y)$/;

const wordsOf = (name: string) =>
  (fold(name).match(/\p{L}+/gu) ?? []).filter((word) => !NOT_A_NAME.test(word));

const isInitialOf = (initial: string, word: string) => initial.length === 1 && word[0] === initial;

/** Labs reorder names, shorten them to initials and drop the second surname. */
function namesFit(one: string[], other: string[]): boolean {
  const [shorter, longer] = one.length < other.length ? [one, other] : [other, one];
  const whole = shorter.filter((word) => longer.includes(word));
  const left = longer.filter((word) => !whole.includes(word));
  return (
    // OCR drops spaces.
    one.join('') === other.join('') ||
    (whole.length > 0 &&
      shorter.every(
        (word) =>
          whole.includes(word) ||
          left.some((rest) => isInitialOf(word, rest) || isInitialOf(rest, word)),
      ))
  );
}

/** Whether nothing that is known of two people tells them apart. */
export function isSamePerson(a: Person, b: Person): boolean {
  const areDated = Boolean(a.birthDate && b.birthDate);
  if (areDated && a.birthDate !== b.birthDate) return false;
  const [one, other] = [wordsOf(a.name ?? ''), wordsOf(b.name ?? '')];
  const fewest = Math.min(one.length, other.length);
  // Someone kept as "Mum" is known by her birth date. Twins share one, so full names must fit.
  return fewest === 0 || (areDated && fewest === 1) || namesFit(one, other);
}
