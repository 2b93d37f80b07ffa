import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { finishWebBuild } from './finish-web.js';
import { FOR_BABEL, quietly, root, run } from './run.js';

const NOT_BUNDLED = /^(node_modules|\.expo|android|ios|testing|expo-env\.d\.ts)$|\.test\.tsx?$/;

function filesUnder(folder) {
  return readdirSync(join(root, folder), { withFileTypes: true })
    .filter(({ name }) => !NOT_BUNDLED.test(name))
    .flatMap((entry) => {
      const path = join(folder, entry.name);
      return entry.isDirectory() ? filesUnder(path) : [path];
    });
}

function sourceHash() {
  const hash = createHash('sha256');
  const tooling = ['package-lock.json', 'scripts/lib/finish-web.js'];
  for (const path of [...tooling, ...filesUnder('core'), ...filesUnder('mobile')].sort()) {
    hash.update(path).update(readFileSync(join(root, path)));
  }
  return hash.digest('hex');
}

/** Builds the web app into dist/web unless it was built from these same sources. */
export function buildWeb() {
  const stamp = join(root, '.cache', 'web-build');
  const hash = sourceHash();
  const built = existsSync(join(root, 'dist/web/index.html')) && existsSync(stamp);
  if (built && readFileSync(stamp, 'utf8') === hash) return;
  console.error('Building the web app…');
  run('expo', ['export', '--platform', 'web', '--output-dir', '../dist/web'], {
    cwd: 'mobile',
    // The web app talks to the server that serves it, whatever .env says for phones.
    env: { ...FOR_BABEL, EXPO_NO_DOTENV: '1' },
    ...quietly,
  });
  finishWebBuild(join(root, 'dist/web'), hash);
  mkdirSync(join(root, '.cache'), { recursive: true });
  writeFileSync(stamp, hash);
}
