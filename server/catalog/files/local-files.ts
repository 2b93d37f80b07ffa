import { realpath, stat } from 'node:fs/promises';
import { dirname, isAbsolute, relative, resolve } from 'node:path';
import { LIMITS, MB } from '@govproc/core/limits';
import { filesOf, localPath } from '../procedure-files';
import { errorAt, quote, type Problem } from './problem';
import type { Entry } from './read-table';

/** Where a file that a catalog names is. Sheets written on Windows have backslashes. */
export const besideCatalog = (catalogPath: string, path: string) =>
  resolve(dirname(catalogPath), path.replaceAll('\\', '/'));

async function faultOf(catalogPath: string, path: string): Promise<string | undefined> {
  const real = await realpath(besideCatalog(catalogPath, path)).catch(() => undefined);
  const stats = real && (await stat(real));
  if (!real || !stats || !stats.isFile()) return 'is not a file in the catalog’s folder';
  // A catalog from someone else must not be able to publish this computer's other files.
  const route = relative(await realpath(dirname(catalogPath)), real);
  if (isAbsolute(route) || /(?:^|[/\\])\./.test(route))
    return 'is hidden, or outside the catalog’s folder';
  return stats.size > LIMITS.uploadMB * MB ? `is larger than ${LIMITS.uploadMB} MB` : undefined;
}

/** The templates and blank forms that an import could not upload. */
export async function checkLocalFiles(catalogPath: string, entries: Entry[]): Promise<Problem[]> {
  const problems: Problem[] = [];
  for (const { procedure, place } of entries) {
    for (const { fileKey, path } of filesOf(procedure)) {
      const local = localPath(fileKey);
      const fault = local !== undefined && (await faultOf(catalogPath, local));
      if (fault)
        problems.push(errorAt({ ...place, column: String(path[0]) }, `${quote(local)} ${fault}`));
    }
  }
  return problems;
}
