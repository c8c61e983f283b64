import { defineConfig } from '@playwright/test';
import { findChromium } from './e2e/support/findChromium';

const port = Number(process.env.E2E_PORT ?? 4173);

export default defineConfig({
  outputDir: 'out/test-results',
  fullyParallel: true,
  workers: '100%',
  forbidOnly: Boolean(process.env.CI),
  retries: process.env.CI ? 2 : 0,
  reporter: 'dot',
  timeout: 90_000,
  expect: { timeout: 10_000 },
  use: {
    baseURL: `http://localhost:${port}`,
    viewport: { width: 390, height: 844 },
    actionTimeout: 15_000,
    contextOptions: { reducedMotion: 'reduce' },
    launchOptions: { executablePath: findChromium() },
  },
  projects: [
    { name: 'flows', testDir: 'e2e', testMatch: '*.spec.ts' },
    {
      name: 'screenshots',
      testDir: 'e2e',
      testMatch: 'screenshots.ts',
      use: { deviceScaleFactor: 2 },
    },
  ],
  webServer: {
    command: `vite build --logLevel error && vite preview --port ${port} --strictPort`,
    port,
    timeout: 180_000,
  },
});
