import type { Applies, Procedure, ProcedureNotice, SettledNotice } from '@govproc/core/catalog';
import { formPages } from '@govproc/core/forms';
import type { CheckedForm, Part } from '@govproc/core/forms';

export interface Step {
  /** Stays the same when other steps come or go, so a draft reopens where it was left. */
  id: string;
  kind: 'form' | 'documents' | 'location' | 'signature' | 'review';
  title?: string;
  parts: Part[];
}

const plain = (kind: Step['kind']): Step => ({ id: kind, kind, parts: [] });

/** Every step that a procedure can have, whatever the answers. */
export function allSteps(procedure: Procedure): Step[] {
  return [
    ...formPages(procedure).map((page): Step => ({
      id: `form:${page.parts[0]?.key}`,
      kind: 'form',
      ...page,
    })),
    plain('documents'),
    ...(procedure.needsLocation ? [plain('location')] : []),
    ...(procedure.needsSignature ? [plain('signature')] : []),
    plain('review'),
  ];
}

export function isNeeded({ kind, parts }: Step, { shown }: CheckedForm, { documents }: Applies) {
  if (kind === 'form') return parts.some(({ key }) => shown.has(key));
  return kind !== 'documents' || documents.length > 0;
}

export interface PlacedNotice {
  notice: ProcedureNotice;
  step: Step;
  /** The key of the part that it follows; without one, it leads the step. */
  under?: string;
}

/** Puts each notice under the last question that calls for it, or the nearest one that shows. */
export function placeNotices(
  all: Step[],
  first: Step,
  checked: CheckedForm,
  settled: SettledNotice[],
) {
  if (settled.length === 0) return [];
  const places = new Map<string | undefined, Omit<PlacedNotice, 'notice'> & { order: number }>();
  let nearest: Omit<PlacedNotice, 'notice'> = { step: first };
  for (const step of all) {
    for (const part of step.parts) {
      if (checked.shown.has(part.key)) nearest = { step, under: part.key };
      const place = { ...nearest, order: places.size };
      for (const { key } of [part, ...('group' in part ? part.fields : [])]) places.set(key, place);
    }
  }
  return settled.map(({ notice, by }): PlacedNotice => {
    const named = [notice.after, ...by].flatMap((key) => places.get(key) ?? []);
    return { notice, step: first, ...named.sort((a, b) => b.order - a.order)[0] };
  });
}
