import { compareStudies } from '@govproc/core/series';
import { type Comparison, summarise } from '@govproc/core/studies';
import { type Context, invalid } from '../platform';
import { ownStudyRow, resultsOf } from './find-studies';
import { readProfile } from './profile';

export async function compareOwnStudies(
  ctx: Context,
  userId: string,
  ids: { a: string; b: string },
): Promise<Comparison> {
  const a = await ownStudyRow(ctx, userId, ids.a);
  const b = await ownStudyRow(ctx, userId, ids.b);
  if (a.id === b.id) throw invalid('Choose two different studies');
  const inOrder = a.date === b.date ? a.position < b.position : a.date < b.date;
  const earlier = resultsOf(inOrder ? a : b);
  const later = resultsOf(inOrder ? b : a);
  const { choices } = await readProfile(ctx, userId);
  return {
    earlier: summarise(earlier),
    later: summarise(later),
    rows: compareStudies(earlier, later, choices),
  };
}
