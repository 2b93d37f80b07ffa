import type { CatalogIndex } from './catalog-index';
import type { Family } from './dictionary';
import { SURE } from './guess-word';
import { mentionOf, type Match } from './match';
import { IMPORTANCE } from './read-query';

/** Results scoring under this share of the best one are noise. */
const NOISE = 0.22;
/** So many of the best get the slower comparison of whole titles. */
const FINALISTS = 40;
/** A fit this good counts as a full mention: a sure word in a short description reaches it. */
const MENTION = 0.36;

/** Each procedure's score, by its position. */
function scoreAll({ size, prominence }: CatalogIndex, matches: Match[]): Float32Array {
  const total = matches.reduce((sum, { weight }) => sum + weight, 0);
  const scores = new Float32Array(size);
  const mentioned = new Float32Array(size);
  for (const { fits, weight } of matches) {
    const share = weight / total;
    for (let position = 0; position < size; position++) {
      const fit = fits[position]!;
      if (fit === 0) continue;
      scores[position]! += share * fit;
      mentioned[position]! += fit < MENTION ? (share * fit) / MENTION : share;
    }
  }
  for (let position = 0; position < size; position++) {
    // Mentioning every word beats having some of them in the name.
    scores[position]! *= (0.4 + 0.6 * mentioned[position]!) * prominence[position]!;
  }
  return scores;
}

/** The positions that are not noise, best first. */
function bestFirst(scores: Float32Array): number[] {
  const { length } = scores;
  let best = 0;
  for (let position = 0; position < length; position++) best = Math.max(best, scores[position]!);
  // Score and position share a number, since numbers sort far faster than with a comparison.
  const keys: number[] = [];
  for (let position = 0; position < length; position++) {
    const score = scores[position]!;
    if (score > best * NOISE) keys.push(Math.round((best - score) * 1e6) * length + position);
  }
  Float64Array.from(keys)
    .sort()
    .forEach((key, at) => (keys[at] = key % length));
  return keys;
}

interface Asked {
  /** Which word of the query the family answers. */
  order: number;
  trust: number;
}

function askedFamilies(matches: Match[]): Map<Family, Asked> {
  const asked = new Map<Family, Asked>();
  matches.forEach(({ families }, order) =>
    families.forEach((trust, family) => {
      if (trust > (asked.get(family)?.trust ?? 0)) asked.set(family, { order, trust });
    }),
  );
  return asked;
}

/**
 * From 0 to 1: how much of a title was asked for, and whether in the same order. A `doubt` above 1
 * gives less credit for words that were only guessed.
 */
function likeness(
  index: CatalogIndex,
  title: Family[],
  asked: Map<Family, Asked>,
  pairs: number,
  doubt = 1,
) {
  let [whole, covered, inOrder] = [0, 0, 0];
  let previous: Asked | undefined;
  for (const family of title) {
    const weight = index.weightOf(family);
    const here = asked.get(family);
    whole += weight;
    covered += weight * (here?.trust ?? 0) ** doubt;
    if (here && previous && here.order === previous.order + 1) inOrder++;
    previous = here;
  }
  return 0.75 * (covered / (whole || 1)) + 0.25 * Math.min(1, inOrder / (pairs || 1));
}

/**
 * Whether a procedure answers the query or only touches it. It must speak of nearly all that was
 * asked; the more of its name the query spells out, the less of the rest it needs.
 */
function answers(matches: Match[], position: number, likenesses: number[]): boolean {
  let [total, mentioned, weakestSubject, weakestAction] = [0, 0, 1, 1];
  for (const { concept, weight } of matches) {
    const mention = mentionOf(concept, position);
    total += weight * concept.importance;
    mentioned += weight * concept.importance * mention;
    if (concept.importance === IMPORTANCE.subject)
      weakestSubject = Math.min(weakestSubject, mention);
    if (concept.importance === IMPORTANCE.action) weakestAction = Math.min(weakestAction, mention);
  }
  // A keyword such as "student" is easily spelt out, and does not make up for a missing "loan".
  const spelt = weakestSubject >= SURE ? Math.max(...likenesses) : likenesses[0]!;
  return mentioned / total + 0.15 * (weakestSubject + weakestAction) + 0.9 * spelt >= 1.19;
}

/** Beside a real answer to "parking permit", other permits are noise. */
function onTheSubject(matches: Match[], positions: number[]): number[] {
  const subjects = matches.filter(({ concept }) => concept.importance === IMPORTANCE.subject);
  const kept = positions.filter((position) => subjects.some(({ fits }) => fits[position]! > 0));
  return kept.length > 0 ? kept : positions;
}

/** The positions of the matching procedures, best first, and the score at each position. */
export function rank(index: CatalogIndex, matches: Match[]) {
  const scores = scoreAll(index, matches);
  const positions = bestFirst(scores);
  const asked = askedFamilies(matches);
  const pairs = matches.length - 1;
  const finalists = positions
    .slice(0, FINALISTS)
    .map((position) => {
      let alike = 0;
      for (const title of index.titles[position]!)
        alike = Math.max(alike, likeness(index, title, asked, pairs));
      return { position, score: (scores[position]! *= 1 + 0.8 * alike) };
    })
    .sort((a, b) => b.score - a.score);
  finalists.forEach(({ position }, at) => (positions[at] = position));
  // Among several words, it is easy for a guess at one of them to meet some title.
  const spelt = (title: Family[]) => likeness(index, title, asked, pairs, pairs > 0 ? 2 : 1);
  const partial = !positions
    .slice(0, 3)
    .some((position) => answers(matches, position, index.titles[position]!.map(spelt)));
  return { positions: partial ? positions : onTheSubject(matches, positions), scores, partial };
}
