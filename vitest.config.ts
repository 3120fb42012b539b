import { defineConfig } from 'vitest/config';

const TESTS = '**/*.test.{ts,tsx}';

export default defineConfig({
  test: {
    projects: [
      // Loading the server again for each file would take as long as the tests do.
      { extends: true, test: { name: 'server', include: [`server/${TESTS}`], isolate: false } },
      { extends: true, test: { name: 'core', include: [`core/${TESTS}`], isolate: false } },
      { extends: true, test: { name: 'phone', include: [`e2e/${TESTS}`] } },
    ],
    globalSetup: 'scripts/vitest-setup.ts',
    setupFiles: 'scripts/vitest-seed.ts',
    unstubEnvs: true,
    // These only catch hangs, so they leave room for a slow or busy machine.
    testTimeout: 600_000,
    hookTimeout: 600_000,
    expect: { poll: { timeout: 20_000 } },
  },
});
