import type { CatalogIndex } from './catalog-index';
import type { Family } from './dictionary';
import { SURE } from './guess-word';
import type { Concept } from './read-query';
import type { Guess } from './spelling';

/** How well each procedure satisfies one concept. */
export interface Match {
  /** By position in the catalog: 1 for the very word in the name, 0 for nothing. */
  fits: Float32Array;
  /** How much the concept counts: rare, telling words count most. */
  weight: number;
  concept: Concept;
  /** The word families that satisfy it, each with its trust. */
  families: Map<Family, number>;
}

/** The strength of a word in a description of ordinary length. */
const STATED = 0.4;

function raise(fits: Float32Array, guesses: Guess[], factor: number) {
  for (const { term, trust } of guesses) {
    const { procedures, strengths } = term;
    for (let at = 0; at < procedures.length; at++) {
      const fit = strengths[at]! * trust * factor;
      if (fit > fits[procedures[at]!]!) fits[procedures[at]!] = fit;
    }
  }
}

/** A word stronger than `most` counts as if it were that strong. */
function fitAt(guesses: Guess[], position: number, most = Infinity): number {
  let best = 0;
  for (const { term, trust } of guesses) {
    let [low, high] = [0, term.procedures.length];
    while (low < high) {
      const middle = (low + high) >> 1;
      if (term.procedures[middle]! < position) low = middle + 1;
      else high = middle;
    }
    if (term.procedures[low] !== position) continue;
    best = Math.max(best, Math.min(most, term.strengths[low]!) * trust);
  }
  return best;
}

/** From 0 to 1: how surely a procedure speaks of a concept, in its name or its description alike. */
export function mentionOf({ readings }: Concept, position: number): number {
  const mentions = readings.map(
    ({ parts, trust }) => trust * Math.min(...parts.map((part) => fitAt(part, position, STATED))),
  );
  const best = Math.max(...mentions) / STATED;
  // A wider word is weak evidence: most of what speaks of roads has nothing to do with potholes.
  return best < SURE ? best * 0.75 : best;
}

const uses = (guesses: Guess[]) => guesses[0]?.term.family.procedures ?? 0;

/** A phrase fits as well as its weakest word, so only the rarest word's procedures are visited. */
function raiseByPhrase(fits: Float32Array, parts: Guess[][], factor: number) {
  const [rarest = [], ...others] = [...parts].sort((a, b) => uses(a) - uses(b));
  for (const { term, trust } of rarest) {
    term.procedures.forEach((position, at) => {
      let fit = term.strengths[at]! * trust;
      if (fit * factor <= fits[position]!) return;
      for (const part of others) fit = Math.min(fit, fitAt(part, position));
      fits[position] = Math.max(fits[position]!, fit * factor);
    });
  }
}

/** How many procedures use the likeliest meaning of what was typed. */
function usesOfBestGuess(guesses: Guess[]): number {
  let [best, used] = [0, 0];
  for (const { term, trust } of guesses) {
    const { procedures } = term.family;
    if (procedures === 0 || trust < best) continue;
    used = trust > best ? procedures : Math.max(used, procedures);
    best = trust;
  }
  return used;
}

export function matchConcept(index: CatalogIndex, concept: Concept): Match {
  const fits = new Float32Array(index.size);
  const families = new Map<Family, number>();
  const rarity = index.rarity(usesOfBestGuess(concept.guesses));

  for (const { parts, trust } of concept.readings) {
    // A common word cannot earn all the credit of the rare one that it stands in for.
    const standIn = trust < 1 ? index.rarity(Math.min(...parts.map(uses))) : rarity;
    const factor = trust * (parts.length > 1 ? 1 : Math.min(1, standIn / rarity) ** 0.4);
    if (parts.length > 1) raiseByPhrase(fits, parts, factor);
    else raise(fits, parts[0]!, factor);

    for (const part of parts) {
      for (const guess of part) {
        const { family } = guess.term;
        const share = (guess.trust * trust) / Math.sqrt(parts.length);
        if (share > (families.get(family) ?? 0)) families.set(family, share);
      }
    }
  }
  return { fits, families, weight: rarity * concept.importance, concept };
}
