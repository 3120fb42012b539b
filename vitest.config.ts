import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{core,server,scripts,bench}/**/*.test.{ts,tsx}'],
    // These only catch hangs, so they leave room for a slow or busy machine.
    testTimeout: 120_000,
    hookTimeout: 120_000,
    expect: { poll: { timeout: 20_000 } },
  },
});
