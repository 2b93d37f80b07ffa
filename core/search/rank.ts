import type { CatalogIndex } from './catalog-index';
import type { Family } from './dictionary';
import type { Match } from './match';

/** Results scoring under this share of the best one are noise. */
const NOISE = 0.22;
/** So many of the best get the slower comparison of whole titles. */
const FINALISTS = 40;
/** A fit this good counts as a full mention: a sure word in a short description reaches it. */
const MENTION = 0.36;
/** Stricter than `MENTION`: a synonym in the name reaches it, a word in the description does not. */
const FULL_ANSWER = 0.58;

interface Scored {
  position: number;
  score: number;
}

function scoreAll(size: number, matches: Match[]): Scored[] {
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
  let best = 0;
  for (let position = 0; position < size; position++) {
    // Mentioning every word beats having some of them in the name.
    const score = (scores[position]! *= 0.4 + 0.6 * mentioned[position]!);
    if (score > best) best = score;
  }
  const scored: Scored[] = [];
  for (let position = 0; position < size; position++) {
    if (scores[position]! > best * NOISE) scored.push({ position, score: scores[position]! });
  }
  return scored;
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

/** From 0 to 1: how much of a title was asked for, and whether in the same order. */
function likeness(index: CatalogIndex, title: Family[], asked: Map<Family, Asked>, pairs: number) {
  let [whole, covered, inOrder] = [0, 0, 0];
  let previous: Asked | undefined;
  for (const family of title) {
    const isLight = index.grammar.lightWords.has(family.terms[0]!.word);
    const weight = index.rarity(family.procedures) * (isLight ? 0.3 : 1);
    const here = asked.get(family);
    whole += weight;
    covered += weight * (here?.trust ?? 0);
    if (here && previous && here.order === previous.order + 1) inOrder++;
    previous = here;
  }
  return 0.75 * (covered / (whole || 1)) + 0.25 * Math.min(1, inOrder / (pairs || 1));
}

/**
 * Whether a procedure answers the query or only touches it. It must mention most of what was
 * asked; less will do in a long sentence, or when the query spells out most of its name.
 */
function answers(matches: Match[], position: number, titleLikeness: number): boolean {
  let [total, mentioned, subjects] = [0, 0, 0];
  for (const { fits, weight, importance } of matches) {
    total += weight * importance;
    mentioned += weight * importance * Math.min(1, fits[position]! / FULL_ANSWER);
    if (importance === 1) subjects++;
  }
  const needed = (subjects > 2 ? 0.54 : 0.66) - 0.6 * Math.max(0, titleLikeness - 0.3);
  return mentioned >= total * Math.max(0.44, needed);
}

/** Beside a real answer to "parking permit", other permits are noise. */
function onTheSubject(matches: Match[], positions: number[]): number[] {
  const subjects = matches.filter(({ importance }) => importance === 1);
  const kept = positions.filter((position) => subjects.some(({ fits }) => fits[position]! > 0));
  return kept.length > 0 ? kept : positions;
}

/** The positions of the matching procedures, best first. */
export function rank(index: CatalogIndex, matches: Match[]) {
  const nameLength = ({ position }: Scored) => index.titles[position]![0]!.length;
  const byScore = (a: Scored, b: Scored) => b.score - a.score;
  const scored = scoreAll(index.size, matches);
  // Among near equals the shortest names go to the final, since they are the likeliest to win it.
  for (const entry of scored) entry.score *= 1 + 0.4 / (2 + nameLength(entry));
  scored.sort(byScore);

  const asked = askedFamilies(matches);
  const finalists = scored
    .splice(0, FINALISTS)
    .map(({ position, score }) => {
      const alike = index.titles[position]!.reduce(
        (best, title, at) =>
          Math.max(best, likeness(index, title, asked, matches.length - 1) * (at === 0 ? 1 : 0.8)),
        0,
      );
      return { position, alike, score: score * (1 + 0.6 * alike) };
    })
    .sort(byScore);
  const positions = [...finalists, ...scored].map(({ position }) => position);
  const partial = !finalists
    .slice(0, 3)
    .some(({ position, alike }) => answers(matches, position, alike));
  return { positions: partial ? positions : onTheSubject(matches, positions), partial };
}
