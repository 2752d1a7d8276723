import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    // The entry point tests compile the server in a child process.
    testTimeout: 30_000,
    hookTimeout: 30_000,
    restoreMocks: true,
    unstubEnvs: true,
    projects: [
      { extends: true, test: { name: 'unit', include: ['test/*.spec.ts'] } },
      { extends: true, test: { name: 'e2e', include: ['test/e2e/*.spec.ts'] } },
      { extends: true, test: { name: 'bench', include: ['test/bench/*.spec.ts'] } },
    ],
  },
});
