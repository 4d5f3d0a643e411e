import { defineConfig } from '@playwright/test';

// These tests run the Expo CLI, and need neither a browser nor the preview.
export default defineConfig({
  workers: 1,
  timeout: 120_000,
  reporter: 'list',
  outputDir: '../../test-results/build',
});
