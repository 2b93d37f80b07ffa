import { execSync } from 'node:child_process';
import { expect, test } from 'vitest';
import { dependencies, optionalDependencies } from '../../package.json';
import { packageRoot } from '../platform/package-root';

test('only Node 20’s SQLite needs an install script, since npm 12 runs none', () => {
  const names = Object.keys({ ...dependencies, ...optionalDependencies });
  const direct = `:root > :is(${names.map((name) => `[name='${name}']`).join()})`;
  const shipped = JSON.parse(
    execSync(`npm query "${direct}, ${direct} *"`, { cwd: packageRoot, maxBuffer: Infinity }),
  );
  const scripted = shipped.filter(
    ({ scripts = {} }) => scripts.preinstall ?? scripts.install ?? scripts.postinstall,
  );
  expect(scripted.map(({ pkgid }) => pkgid)).toEqual([
    expect.stringMatching(/^better-sqlite3@12\./),
  ]);
});
