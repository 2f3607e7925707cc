import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: { include: ['test/bundles/*.test.ts'], hookTimeout: 900_000 },
});
