import type { TemplateCheck } from '../../catalog';
import { readFileBytes } from '../../files';
import type { Context } from '../../platform';
import { signingWorkers } from '../workers';

/** A form that could not be filled or signed is refused now, not when a citizen has answered it. */
export async function vetTemplate(
  ctx: Context,
  { procedure, refuse }: TemplateCheck,
): Promise<void> {
  if (!procedure.template) return;
  const pdf = await readFileBytes(ctx, procedure.template.fileKey);
  for (const problem of await signingWorkers.run('checkTemplate', { pdf, procedure }))
    refuse(problem);
}
