// Fails when the app has a route that no browser journey passed to checkScreen.
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { root } from './lib/run.js';
import { reports } from './lib/suites.js';

const swept = [];
JSON.parse(readFileSync(join(reports, 'browser.json'), 'utf8'), (key, value) => {
  if (value?.type === 'swept') swept.push(value.description);
  return value;
});

const routes = readdirSync(join(root, 'mobile/app'), { recursive: true })
  // Layouts are no screens, and the index only redirects.
  .filter((file) => file.endsWith('.tsx') && !file.endsWith('_layout.tsx') && file !== 'index.tsx')
  .map((file) => `/${file.replaceAll('\\', '/').replace(/\(\w+\)\/|(\/index)?\.tsx$/g, '')}`);

const routeOf = (path) =>
  routes.find((route) => route === path) ??
  routes.find((route) => new RegExp(`^${route.replace(/\[\w+\]/g, '[^/]+')}$`).test(path)) ??
  '/+not-found';

const visited = new Set(swept.map(routeOf));
const missed = routes.filter((route) => !visited.has(route));
if (missed.length > 0) {
  console.error(`No journey calls checkScreen on: ${missed.join(', ')}`);
  process.exit(1);
}
console.log(`Checked ${swept.length} screen states on all ${routes.length} routes.`);
