import { defineConfig } from '@playwright/test';

import config from './playwright.config';

/** Redraws docs/screenshots from the web build and the real server. */
export default defineConfig({
  ...config,
  projects: [{ name: 'screenshots', testDir: 'screenshots', testMatch: 'capture.ts' }],
});
