import { compareStudies, createPlacer } from '@govproc/core/series';
import type { Comparison } from '@govproc/core/studies';
import { type Context, invalid } from '../platform';
import { ownStudyRow, presentStudy } from './find-studies';
import { readChoices } from './profile';

export async function compareOwnStudies(
  ctx: Context,
  userId: string,
  ids: { a: string; b: string },
): Promise<Comparison> {
  const a = await ownStudyRow(ctx, userId, ids.a);
  const b = await ownStudyRow(ctx, userId, ids.b);
  if (a.id === b.id) throw invalid('Choose two different studies');
  if (a.patientId !== b.patientId) throw invalid('Choose two studies of the same person');
  const inOrder = a.date === b.date ? a.position < b.position : a.date < b.date;
  const choices = await readChoices(ctx, a);
  const placeOf = createPlacer(choices);
  const earlier = presentStudy(inOrder ? a : b, placeOf);
  const later = presentStudy(inOrder ? b : a, placeOf);
  return { earlier, later, rows: compareStudies(earlier, later, choices) };
}
