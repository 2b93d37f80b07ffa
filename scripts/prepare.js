import { realpathSync } from 'node:fs';
import { installPackages } from './lib/install.js';
import { quietly, root, run } from './lib/run.js';
import { buildWeb } from './lib/web.js';

// npm runs this both to make the package (npm pack, or an install from a git URL) and after
// installing a checkout's own dependencies, where nothing needs building yet.
const { npm_command: command, npm_config_local_prefix: project = root } = process.env;
const packing =
  command === 'pack' || command === 'publish' || realpathSync(project) !== realpathSync(root);

if (packing) {
  // These are meant for the npm that called, not for the one that installs the build tools.
  for (const option of ['dry_run', 'global', 'json', 'local_prefix', 'prefix'])
    delete process.env[`npm_config_${option}`];
  installPackages();
  buildWeb();
  run('tsdown', [], quietly);
}
