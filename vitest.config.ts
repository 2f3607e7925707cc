import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{contract,server,console,dev,bench}/src/**/*.test.ts', 'test/**/*.test.ts'],
    exclude: ['**/node_modules/**', 'test/bundles/**'],
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
  // The outbox's property test drives the app's own modules, which import through its tsconfig paths.
  resolve: { tsconfigPaths: true },
});
