// Refuses import cycles between modules, and imports that reach past a module's index.ts.
// A module is a server domain, a core topic or an app feature. Imports of types count too.
import { readdirSync, readFileSync } from 'node:fs';
import { posix } from 'node:path';
import ts from 'typescript';

const ROOTS = ['core', 'server', 'mobile/app', 'mobile/src/features'];
const ALIASES = { '@govproc/core/': 'core/', '@/': 'mobile/src/' };
const SOURCE = /(?<!\.test|\.d)\.tsx?$/;
const PLATFORM = 'server/platform';

/** The module that a path lies in. A file directly in a root, such as server/app.ts, is its own. */
function moduleOf(path) {
  const root = ROOTS.find((each) => path.startsWith(`${each}/`));
  return root && `${root}/${path.slice(root.length + 1).split(/[/.]/)[0]}`;
}

function resolve(file, specifier) {
  if (specifier.startsWith('.')) return posix.join(posix.dirname(file), specifier);
  const alias = Object.keys(ALIASES).find((prefix) => specifier.startsWith(prefix));
  return alias ? specifier.replace(alias, ALIASES[alias]) : specifier;
}

function faultOf(from, to, target) {
  if (from === PLATFORM && to.startsWith('server/')) return 'the platform knows no domain';
  // The platform is a set of libraries, some too heavy for its index.ts.
  if (target === to || to === PLATFORM) return undefined;
  if (from === 'server/cli' && target === `${to}/cli`) return undefined;
  return `import ${to} through its index.ts`;
}

const problems = [];
/** For each module, those that it imports, each with one file that does. */
const graph = new Map();

for (const root of ROOTS) {
  for (const name of readdirSync(root, { recursive: true })) {
    const file = `${root}/${name.replaceAll('\\', '/')}`;
    if (!SOURCE.test(file) || /\/(testing|node_modules)\//.test(file)) continue;
    const from = moduleOf(file);
    for (const { fileName } of ts.preProcessFile(readFileSync(file, 'utf8')).importedFiles) {
      const target = resolve(file, fileName);
      const to = moduleOf(target);
      if (!to || to === from) continue;
      const fault = faultOf(from, to, target);
      if (fault) problems.push(`${file}: '${fileName}': ${fault}`);
      graph.set(from, (graph.get(from) ?? new Map()).set(to, file));
    }
  }
}

const cleared = new Set();
function findCycles(module, trail) {
  if (trail.includes(module)) {
    const cycle = trail.slice(trail.indexOf(module));
    const steps = cycle.map((from, at) => graph.get(from).get(cycle[at + 1] ?? module));
    problems.push(`Import cycle: ${[...steps, module].join(' → ')}`);
  } else if (!cleared.has(module)) {
    for (const next of graph.get(module)?.keys() ?? []) findCycles(next, [...trail, module]);
    cleared.add(module);
  }
}
for (const module of graph.keys()) findCycles(module, []);

for (const problem of problems) console.error(problem);
process.exitCode = problems.length > 0 ? 1 : 0;
