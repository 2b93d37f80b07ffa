import { existsSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { quietly, root, run } from './run.js';

/** Installs a folder's packages unless they are there and newer than its lockfile. */
export function installPackages(folder = '.') {
  const wanted = join(root, folder, 'package-lock.json');
  const installed = join(root, folder, 'node_modules', '.package-lock.json');
  if (!existsSync(wanted)) return;
  if (existsSync(installed) && statSync(installed).mtimeMs >= statSync(wanted).mtimeMs) return;
  console.error('Installing packages…');
  const how = existsSync(installed) ? ['install', '--no-save'] : ['ci'];
  run('npm', [...how, '--include=dev'], { cwd: folder, ...quietly });
}
