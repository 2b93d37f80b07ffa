import { defineConfig } from 'tsdown';

export default defineConfig({
  entry: ['server/cli/main.ts', 'server/**/*.worker.ts', '!**/testing/**'],
  outDir: 'dist/node',
  // One file for each source file, so that a worker still lies beside the code that starts it.
  unbundle: true,
  root: '.',
  platform: 'node',
  fixedExtension: false,
  dts: false,
  deps: { alwaysBundle: [/^@govproc\/core/], onlyBundle: [] },
  logLevel: 'warn',
});
