import {
  convertsInto,
  type EditRefusal,
  groupResults,
  planEdit,
  targetOf,
} from '@govproc/core/series';
import type { SeriesEdit } from '@govproc/core/studies';
import { ApiError, type Context, notFound } from '../platform';
import { allStudies } from './find-studies';
import { changeChoices, readProfile } from './profile';

const MOST_EDITS = 500;

const REFUSALS: Record<EditRefusal, () => ApiError> = {
  series_not_found: () => notFound('Series'),
  units_differ: () => new ApiError(422, 'units_differ', 'These units do not convert to each other'),
  nothing_to_split: () =>
    new ApiError(422, 'nothing_to_split', 'Split off some results, but not all'),
};

async function readSeries(ctx: Context, userId: string) {
  const { choices } = await readProfile(ctx, userId);
  return { choices, groups: groupResults(await allStudies(ctx, userId), choices) };
}

export async function chooseUnit(
  ctx: Context,
  userId: string,
  key: string,
  unit: string | null,
): Promise<void> {
  const group = (await readSeries(ctx, userId)).groups.get(key);
  if (!group) throw REFUSALS.series_not_found();
  if (unit !== null && !convertsInto(group.place, unit)) throw REFUSALS.units_differ();
  await changeChoices(ctx, userId, (choices) => {
    const { [key]: replaced, ...others } = choices.units;
    return { ...choices, units: unit === null ? others : { ...others, [key]: unit } };
  });
}

/** Merges or splits, and returns the key of the series that the results moved into. */
export async function editSeries(
  ctx: Context,
  userId: string,
  request: SeriesEdit,
): Promise<string> {
  const { choices, groups } = await readSeries(ctx, userId);
  const done = choices.edits.find(({ id }) => id === request.id);
  if (done) return targetOf(done);
  if (choices.edits.length >= MOST_EDITS) {
    throw new ApiError(
      413,
      'too_large',
      `An account holds ${MOST_EDITS} merges and splits at most`,
    );
  }
  const edit = planEdit(request, groups);
  if (typeof edit === 'string') throw REFUSALS[edit]();
  await changeChoices(ctx, userId, (current) => ({
    ...current,
    edits: [...current.edits.filter(({ id }) => id !== edit.id), edit],
  }));
  return targetOf(edit);
}

export function undoEdit(ctx: Context, userId: string, editId: string): Promise<void> {
  return changeChoices(ctx, userId, (choices) => {
    const edits = choices.edits.filter(({ id }) => id !== editId);
    if (edits.length === choices.edits.length) throw notFound('Edit');
    return { ...choices, edits };
  });
}
