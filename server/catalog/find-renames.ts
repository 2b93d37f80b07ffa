import type { ProcedureContent } from '@govproc/core/catalog';
import { fold } from '@govproc/core/language';

/** A trait that more withdrawn procedures share tells none of them apart. */
const MOST_SHARING = 30;
const ALIKE = 0.5;

/** The words of its name, and its longer texts, which say as much as several words. */
function traitsOf(procedure: ProcedureContent): Set<string> {
  const { name, description, url, requirements, steps = [], eligibility, outcome } = procedure;
  const texts = [description, url, eligibility, outcome, requirements.join(), steps.join()];
  return new Set([
    ...(fold(name).match(/[\p{L}\p{N}]{3,}/gu) ?? []).map((word) => word.slice(0, 5)),
    ...texts.flatMap((text) => (text ? [1, 2, 3].map((share) => `${share} ${text}`) : [])),
  ]);
}

/** For each added procedure, the withdrawn one that it most likely is under a new name. */
export function findRenames(added: ProcedureContent[], withdrawn: ProcedureContent[]) {
  const sharing = new Map<string, ProcedureContent[]>();
  const sizes = new Map<ProcedureContent, number>();
  for (const old of added.length > 0 ? withdrawn : []) {
    const traits = traitsOf(old);
    sizes.set(old, traits.size);
    for (const trait of traits) {
      if (!sharing.has(trait)) sharing.set(trait, []);
      sharing.get(trait)?.push(old);
    }
  }
  const pairs = added.flatMap((procedure) => {
    const traits = traitsOf(procedure);
    const shared = new Map<ProcedureContent, number>();
    for (const trait of traits) {
      const olds = sharing.get(trait) ?? [];
      if (olds.length > MOST_SHARING) continue;
      for (const old of olds) shared.set(old, (shared.get(old) ?? 0) + 1);
    }
    const [best] = Array.from(shared, ([old, count]) => ({
      old,
      likeness: count / Math.min(traits.size, sizes.get(old) ?? 0),
    })).sort((a, b) => b.likeness - a.likeness);
    return best && best.likeness >= ALIKE ? { procedure, ...best } : [];
  });
  const closestLast = pairs.sort((a, b) => a.likeness - b.likeness);
  return [...new Map(closestLast.map((pair) => [pair.old, pair])).values()].reverse();
}
