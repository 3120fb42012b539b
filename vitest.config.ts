import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['**/*.test.{ts,tsx}'],
    exclude: ['app/**', '**/node_modules/**'],
    globalSetup: 'scripts/vitest-setup.ts',
    setupFiles: 'scripts/vitest-seed.ts',
    // These only catch hangs, so they leave room for a slow or busy machine.
    testTimeout: 600_000,
    hookTimeout: 600_000,
    expect: { poll: { timeout: 20_000 } },
  },
});
