import { availableParallelism } from 'node:os';
import { defineConfig } from '@playwright/test';

export default defineConfig({
  testMatch: '{acceptance,journeys}/**/*.spec.ts',
  globalSetup: './support/browser/globalSetup.ts',
  fullyParallel: true,
  // Each worker's servers take up to 20 of PostgreSQL's 100 connections.
  workers: availableParallelism() > 2 ? 3 : 2,
  forbidOnly: !!process.env.CI,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    actionTimeout: 20_000,
    locale: 'en-GB',
    timezoneId: 'Europe/London',
    screenshot: 'only-on-failure',
  },
});
