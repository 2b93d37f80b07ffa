import { fold, type Language } from '@govproc/core/language';
import type { Finding } from '../findings';
import { noteOn } from '../notes';
import { type Mention, mentionFinder } from './mentions';
import { quotesResult } from './numbers';

/** A stretch of text, and the findings that it may be about. It must be true of one of them. */
export interface Passage {
  text: string;
  /** Empty for a test that the model was not given, and null for the study as a whole. */
  about: Finding[] | null;
}

/** Stands in for a test's name, whose digits and words are no claim: "CA 125", "high-sensitivity". */
const NAME = 'analyte';

const OPENS_SENTENCE =
  /^\W*((the|el|la|los|las) )?((level|result|value|nivel(es)?|resultado|valor) (of|for|del?) )?$/;
const IS_THE_READERS = /\b(your|sus?|tus?) (\S+ ){0,2}$/;
const JOINS_NAMES = /^(?:[\s,()/]|\b(?:and|y|e|your|the|sus?|el|la|los|las|levels?)\b)*$/;
/** What one test of a list has to itself, as in "glucose (118) and LDL (160) are high". */
const ASIDE = /^ \([^()]*\)/;
const CLAUSE_BREAK = /.*(?:[,;] |\b(?:and|but|while|whereas|with|y|pero|mientras|aunque|con) )/;

const masked = (sentence: string, mentions: Mention[], from: number, to: number) =>
  mentions
    .filter(({ start, end }) => start >= from && end <= to)
    .reduceRight(
      (text, { start, end }) => text.slice(0, start - from) + NAME + text.slice(end - from),
      sentence.slice(from, to),
    );

/** Cuts a sentence where it turns to another test. Tests listed together share what is said. */
function divide(sentence: string, subjects: Mention[], all: Mention[]): Passage[] {
  const passages: Passage[] = [];
  let from = 0;
  let listed: Mention[] = [];
  subjects.forEach((subject, index) => {
    const next = subjects[index + 1];
    const gap = sentence.slice(subject.end, next?.start);
    listed.push(subject);
    const describedBefore = /\b(high|low|elevated|normal) $/.test(sentence.slice(0, next?.start));
    if (next && JOINS_NAMES.test(gap.replace(ASIDE, '')) && !describedBefore) return;
    const to = subject.end + ((next && CLAUSE_BREAK.exec(gap)?.[0]) ?? gap).length;
    const head = masked(sentence, all, from, listed[0]?.start ?? from);
    const tail = masked(sentence, all, subject.end, to).replace(ASIDE, '');
    for (const { end, findings } of listed) {
      const length = ASIDE.exec(sentence.slice(end, to))?.[0].length ?? 0;
      const aside = masked(sentence, all, end, end + length);
      passages.push({ text: head + NAME + aside + tail, about: findings });
    }
    [from, listed] = [to, []];
  });
  return passages;
}

/** Works out which test each part of a folded text speaks of, as a reader would. */
export function passagesOf(text: string, findings: Finding[], language: Language): Passage[] {
  const mentionsIn = mentionFinder(findings);
  const passages: Passage[] = [];
  let topic: Finding[] | null = null;
  let underItsHeading = false;
  /** A heading such as "Above range:", which speaks of every test under it. */
  let label = '';

  // Explaining one test takes the names of others: hemoglobin "holds iron", in "red blood cells".
  function explainsTopic({ name, findings: meant }: Mention): boolean {
    return (topic ?? [])
      .flatMap(({ analyteKey, names }) =>
        mentionsIn(fold(`${names[language]}. ${noteOn(analyteKey, language)?.text}`)),
      )
      .some(
        (inNote) =>
          inNote.name.includes(name) || inNote.findings.some((finding) => meant.includes(finding)),
      );
  }

  function isSubject(mention: Mention, sentence: string): boolean {
    const before = sentence.slice(0, mention.start);
    const isGiven = mention.findings.length > 0;
    if (
      mention.findings.some(
        (finding) => topic?.includes(finding) || quotesResult(sentence, finding),
      )
    )
      return true;
    if (OPENS_SENTENCE.test(before)) return isGiven || !explainsTopic(mention);
    return !explainsTopic(mention) && (isGiven || IS_THE_READERS.test(before));
  }

  function turnsTo(mention: Mention, sentence: string): boolean {
    if (mention.findings.some((finding) => quotesResult(sentence, finding))) return true;
    const comesEarly = sentence.slice(0, mention.start).split(' ').length <= 5;
    return comesEarly && !(underItsHeading && explainsTopic(mention));
  }

  for (const line of text.split('\n')) {
    const isHeading = /^#|:$/.test(line) || (line.length < 60 && /^\w[^:]*[^.!?:]$/.test(line));
    const namesTest = mentionsIn(line).length > 0;
    if (isHeading && !namesTest && (!underItsHeading || !/^[^#]\S*( \S+){0,2}:$/.test(line))) {
      [topic, underItsHeading, label] = [null, false, /\d/.test(line) ? '' : line];
    }
    if (isHeading && namesTest) [topic, underItsHeading] = [null, true];

    for (const sentence of line.split(/(?<=[.!?])\s+(?!\d)/)) {
      const mentions = mentionsIn(sentence);
      const subjects: Mention[] = [];
      for (const mention of mentions) {
        if (!isSubject(mention, sentence)) continue;
        const takesOver = !topic || (subjects.length === 0 && turnsTo(mention, sentence));
        if (takesOver) topic = mention.findings;
        subjects.push(mention);
      }
      passages.push(...divide(sentence, subjects, mentions));
      if (subjects.length === 0)
        passages.push({ text: masked(sentence, mentions, 0, sentence.length), about: topic });
      else if (label && line.startsWith(sentence)) passages.push({ text: label, about: topic });
    }
  }
  return passages;
}
