import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{src,dev,evaluation}/**/*.spec.ts', 'test/*.e2e-spec.ts'],
    globalSetup: 'test/support/global-setup.ts',
    // No test mocks a module, so files can share a worker.
    isolate: false,
    // HTTP tests create a database each, and some start a server process.
    testTimeout: 60_000,
    hookTimeout: 60_000,
    expect: { poll: { timeout: 10_000 } },
  },
});
