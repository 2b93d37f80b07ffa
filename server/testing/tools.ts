import { existsSync, readdirSync } from 'node:fs';
import { delimiter, join } from 'node:path';

/** Debian keeps PostgreSQL's server programs off the PATH. */
const DEBIAN_POSTGRES = '/usr/lib/postgresql';

/**
 * A program's path, or undefined so that its tests show as skipped:
 * `describe.skipIf(!requireTool('pdfsig'))`. With REQUIRE_TOOLS=1 a missing one fails instead.
 */
export function requireTool(name: string): string | undefined {
  const versions = existsSync(DEBIAN_POSTGRES) ? readdirSync(DEBIAN_POSTGRES) : [];
  const path = (process.env.PATH ?? '')
    .split(delimiter)
    .concat(versions.map((version) => join(DEBIAN_POSTGRES, version, 'bin')))
    .map((folder) => join(folder, name))
    .find(existsSync);
  if (!path && process.env.REQUIRE_TOOLS === '1') throw new Error(`${name} is not on the PATH`);
  return path;
}

/** Options for `expect.poll` that hold on a slow, loaded machine. */
export const PATIENTLY = { timeout: 45_000, interval: 100 };
