import { defineConfig } from '@playwright/test';
import which from 'which';

const port = process.env.PREVIEW_PORT ?? '5174';
const viteConfig = '--config dev/preview/vite.config.mts --configLoader runner';

export default defineConfig({
  testDir: 'e2e',
  outputDir: '.cache/playwright',
  timeout: 240_000,
  expect: { timeout: 20_000 },
  // The stand-in camera plays in real time, so parallel browsers would drop its frames.
  workers: 1,
  reporter: 'list',
  forbidOnly: true,
  use: {
    baseURL: `http://127.0.0.1:${port}`,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium'),
    },
  },
  projects: [
    { name: 'e2e', testMatch: '**/*.spec.ts' },
    { name: 'gallery', testMatch: '**/*.gallery.ts' },
    { name: 'benchmark', testMatch: '**/*.benchmark.ts' },
  ],
  webServer: {
    command: `vite build ${viteConfig} --logLevel error && vite preview ${viteConfig}`,
    url: `http://127.0.0.1:${port}`,
    env: { PREVIEW_PORT: port },
    timeout: 180_000,
  },
});
