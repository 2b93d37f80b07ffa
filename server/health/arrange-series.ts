import {
  type Choices,
  convertsInto,
  createPlacer,
  type EditRefusal,
  groupResults,
  targetOf,
} from '@govproc/core/series';
import type { SeriesEdit, TargetChoice } from '@govproc/core/studies';
import { ApiError, type Context, notFound } from '../platform';
import { resultsOfSeries } from './find-series';
import { changeProfile, type Person, readChoices, writeChoices } from './profile';
import { sortLater } from './sort-results';
import { resultsOf } from './stored-results';
import { compute } from './workers';

const MOST_EDITS = 500;

const REFUSALS: Record<EditRefusal, () => ApiError> = {
  series_not_found: () => notFound('Series'),
  units_differ: () => new ApiError(422, 'units_differ', 'These units do not convert to each other'),
  nothing_to_split: () =>
    new ApiError(422, 'nothing_to_split', 'Split off some results, but not all'),
};

function changeChoices(
  ctx: Context,
  person: Person,
  change: (choices: Choices) => Partial<Choices>,
) {
  return changeProfile(ctx, person.userId, async (tx) => {
    const choices = await readChoices(tx, person);
    const changed = change(choices);
    await writeChoices(tx, person, { ...choices, ...changed });
    if (changed.edits) await sortLater(tx, person.userId);
  });
}

async function checkSeries(ctx: Context, person: Person, key: string, unit?: string | null) {
  const placeOf = createPlacer(await readChoices(ctx, person));
  const newest = await resultsOfSeries(ctx, person, [key], { most: 1 });
  const group = groupResults(newest.map(resultsOf), placeOf).get(key);
  if (!group) throw REFUSALS.series_not_found();
  if (unit != null && !convertsInto(group.place, unit)) throw REFUSALS.units_differ();
}

function withEntry<Value>(record: Record<string, Value>, key: string, value: Value | null) {
  const { [key]: replaced, ...others } = record;
  return value === null ? others : { ...others, [key]: value };
}

export async function chooseUnit(ctx: Context, person: Person, key: string, unit: string | null) {
  await checkSeries(ctx, person, key, unit);
  await changeChoices(ctx, person, ({ units }) => ({ units: withEntry(units, key, unit) }));
}

export async function chooseTarget(
  ctx: Context,
  person: Person,
  key: string,
  target: TargetChoice | null,
) {
  await checkSeries(ctx, person, key, target?.unit);
  await changeChoices(ctx, person, ({ targets }) => ({ targets: withEntry(targets, key, target) }));
}

export async function pinSeries(ctx: Context, person: Person, key: string, isPinned: boolean) {
  await checkSeries(ctx, person, key);
  await changeChoices(ctx, person, ({ pinned }) => ({
    pinned: [...pinned.filter((other) => other !== key), ...(isPinned ? [key] : [])],
  }));
}

/** A series that is merged away hands on its pin, and its target unless the other has one. */
function handedOn({ pinned, targets }: Choices, from: string, into: string): Partial<Choices> {
  return {
    pinned: [...new Set([...pinned, ...(pinned.includes(from) ? [into] : [])])],
    targets: withEntry(targets, into, targets[into] ?? targets[from] ?? null),
  };
}

/** Merges, splits or moves, and returns the key of the series that the results went into. */
export async function editSeries(
  ctx: Context,
  person: Person,
  request: SeriesEdit,
): Promise<string> {
  const choices = await readChoices(ctx, person);
  const done = choices.edits.find(({ id }) => id === request.id);
  if (done) return targetOf(done);
  if (choices.edits.length >= MOST_EDITS)
    throw new ApiError(
      413,
      'too_large',
      `A person has ${MOST_EDITS} merges, splits and moves at most`,
    );
  const keys = request.kind === 'merge' ? [request.from, request.into] : [request.from];
  const rows = await resultsOfSeries(ctx, person, keys);
  const edit = await compute('planEdit', { rows, choices, edit: request });
  if (typeof edit === 'string') throw REFUSALS[edit]();
  await changeChoices(ctx, person, (current) => ({
    ...(edit.kind === 'merge' && handedOn(current, edit.from, edit.into.key)),
    edits: [...current.edits.filter(({ id }) => id !== edit.id), edit],
  }));
  return targetOf(edit);
}

export function undoEdit(ctx: Context, person: Person, editId: string): Promise<void> {
  return changeChoices(ctx, person, (choices) => {
    const edits = choices.edits.filter(({ id }) => id !== editId);
    if (edits.length === choices.edits.length) throw notFound('Edit');
    return { edits };
  });
}
