import { defineConfig } from '@playwright/test';

import { findChromium } from './scripts/findChromium';

const port = Number(process.env.PREVIEW_PORT ?? 8090);

export default defineConfig({
  timeout: 90_000,
  expect: { timeout: 15_000 },
  fullyParallel: true,
  forbidOnly: true,
  workers: 2,
  reporter: 'dot',
  use: {
    baseURL: `http://127.0.0.1:${port}`,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    actionTimeout: 20_000,
    launchOptions: {
      executablePath: findChromium(),
      args: ['--disable-quic', '--disable-lcd-text'],
    },
  },
  projects: [
    { name: 'e2e', testDir: 'test/e2e' },
    {
      name: 'screenshots',
      testDir: 'test/screenshots',
      use: { deviceScaleFactor: 2 },
    },
    {
      name: 'bench',
      testDir: 'bench/ui',
      fullyParallel: false,
      timeout: 600_000,
    },
  ],
  webServer: {
    command: `serve build/preview --listen tcp://127.0.0.1:${port} --no-clipboard --no-compression --symlinks`,
    url: `http://127.0.0.1:${port}`,
    env: { NO_UPDATE_CHECK: '1' },
  },
});
