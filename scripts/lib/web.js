import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { brotliCompressSync, constants, gzipSync } from 'node:zlib';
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
  const tooling = ['package-lock.json', 'scripts/lib/web.js'];
  for (const path of [...tooling, ...filesUnder('core'), ...filesUnder('mobile')].sort()) {
    hash.update(path).update(readFileSync(join(root, path)));
  }
  return hash.digest('hex');
}

/** Tells the service worker which files make up this build. */
function listForOfflineUse(folder, id) {
  const files = readdirSync(folder, { recursive: true })
    .map((path) => `/${path.replaceAll('\\', '/')}`)
    .filter((path) => /^\/(_expo|assets)\/.*\.(js|css|ttf|png)$/.test(path));
  writeFileSync(join(folder, 'sw-files.js'), `self.BUILD = ${JSON.stringify({ id, files })};\n`);
}

/** The server sends these copies to the browsers that take them. */
function compress(folder) {
  const names = readdirSync(folder, { recursive: true });
  for (const name of names.filter((each) => /\.(js|css|ttf)$/.test(each))) {
    const path = join(folder, name);
    const bytes = readFileSync(path);
    const params = { [constants.BROTLI_PARAM_QUALITY]: 6 };
    writeFileSync(`${path}.br`, brotliCompressSync(bytes, { params }));
    writeFileSync(`${path}.gz`, gzipSync(bytes));
  }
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
  listForOfflineUse(join(root, 'dist/web'), hash);
  compress(join(root, 'dist/web'));
  mkdirSync(join(root, '.cache'), { recursive: true });
  writeFileSync(stamp, hash);
}
