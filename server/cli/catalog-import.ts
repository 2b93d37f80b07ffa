import type { Catalog } from '@govproc/core/catalog';
import {
  isError,
  planImport,
  withdrawsMost,
  type CatalogStatus,
  type ImportPlan,
  type Publication,
} from '../catalog/cli';
import { OperatorError } from '../platform/errors';
import { printProblems, readFile, refuseErrors, type FileOptions } from './catalog-file';
import { connect, type ServerOptions } from './client';
import { plain, printJson } from './output';

interface ImportOptions extends Partial<FileOptions>, ServerOptions {
  dryRun?: boolean;
  withdrawMost?: boolean;
}

/** How many of each kind are listed, unless the list is all that was asked for. */
const LISTED = 20;

function printPlan(plan: ImportPlan, most: number) {
  for (const kind of ['added', 'changed', 'withdrawn'] as const) {
    console.log(`${plan[kind].length} ${kind}`);
    for (const { id, name, properties } of plan[kind].slice(0, most)) {
      console.log(plain(`  ${id}: ${name}${properties ? ` (${properties.join(', ')})` : ''}`));
    }
    if (plan[kind].length > most) console.log(`  and ${plan[kind].length - most} more`);
  }
  console.log(`${plan.unchanged} unchanged`);
}

export async function importCatalog(path: string, options: ImportOptions): Promise<void> {
  const server = connect(options);
  // Read before the catalog, so that a publication in between makes ours fail rather than win.
  const { agencyName, locale, revision } = await server.get<CatalogStatus>('/office/catalog');
  const [published, file] = await Promise.all([
    server.get<Catalog>('/office/procedures'),
    readFile(path, { locale, ...options }),
  ]);
  const { problems, synonyms } = file;
  if (options.json && problems.some(isError)) printJson({ applied: false, problems });
  refuseErrors(file, 'Nothing was published');

  const plan = planImport(file, published.items);
  const { items, ...differences } = plan;
  const refused = withdrawsMost(plan) && !options.withdrawMost;
  const applied = !refused && !options.dryRun;
  if (!options.json) {
    printProblems(problems, console.error);
    printPlan(plan, options.dryRun ? Infinity : LISTED);
  }
  if (applied) {
    await server.put('/office/procedures', {
      items,
      synonyms,
      basedOn: revision,
    } satisfies Publication);
  }
  if (options.json) printJson({ applied, ...differences, problems });
  if (refused) {
    throw new OperatorError(
      `Nothing was published: this would withdraw ${plan.withdrawn.length} of ${published.items.length} procedures. If that is meant, add --withdraw-most`,
    );
  }
  if (!options.json) {
    console.log(
      `${applied ? 'Published for' : 'A dry run: nothing was published for'} ${plain(agencyName)}.`,
    );
  }
}
