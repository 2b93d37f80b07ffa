import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{core,server,mobile/native}/**/*.test.ts'],
    // Each test makes its own server, so files can share the loaded code and the PDF workers.
    isolate: false,
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
