import { defineConfig } from 'vitest/config';

// Vitest runs the tests of code that runs in Node. Jest runs the app's tests: see jest.config.js.
export default defineConfig({
  test: {
    testTimeout: 120_000,
    hookTimeout: 120_000,
    maxWorkers: '100%',
    // Tests of failures log expected stack traces.
    silent: 'passed-only',
    projects: [
      {
        extends: true,
        test: {
          name: 'unit',
          include: [
            '{common,functions/src,dev/functions,scripts,benchmarks,tests/formats}/**/*.test.ts',
          ],
        },
      },
      {
        extends: true,
        test: { name: 'server', include: ['tests/{rules,functions}/**/*.test.ts'] },
      },
      { extends: true, test: { name: 'deploy', include: ['tests/deploy/*.test.ts'] } },
    ],
  },
});
