import type { Catalog } from '@govproc/core/catalog';
import {
  isError,
  planImport,
  withdrawsMost,
  type CatalogStatus,
  type ImportPlan,
  type Problem,
  type Publication,
} from '../catalog/cli';
import { OperatorError } from '../platform/errors';
import { keyKnownFiles, uploadFiles } from './catalog-attachments';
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
  const { agencyName, locale, revision, files } =
    await server.get<CatalogStatus>('/office/catalog');
  const [published, file] = await Promise.all([
    server.get<Catalog>('/office/procedures'),
    readFile(path, { locale, ...options }),
  ]);
  function refuse(problems: Problem[]) {
    if (options.json && problems.some(isError)) printJson({ applied: false, problems });
    refuseErrors({ problems }, 'Nothing was published');
  }
  refuse(file.problems);
  const keyed = await keyKnownFiles(file.procedures, published.items, files, path);
  const entries = file.entries.map((entry, at) => ({ ...entry, procedure: keyed[at]! }));
  const plan = planImport({ ...file, entries }, published.items);
  const { items, problems: beside, ...differences } = plan;
  const problems = [...file.problems, ...beside];
  refuse(problems);

  const refused = withdrawsMost(plan) && !options.withdrawMost;
  const applied = !refused && !options.dryRun;
  if (!options.json) {
    printProblems(problems, console.error);
    printPlan(plan, options.dryRun ? Infinity : LISTED);
  }
  if (applied) {
    await server.put('/office/procedures', {
      items: await uploadFiles(server, items, path),
      synonyms: file.synonyms,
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
