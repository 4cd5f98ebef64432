import { join } from 'node:path';
import { defineConfig } from '@playwright/test';

import {
  EXPORT_DIR,
  launchOptions,
  PHONE,
  ROOT,
  SERVER_PORT,
  SERVER_URL,
  skips,
  STARTUP_MS,
  WEB_PORT,
  WEB_URL,
} from './support/settings';

const exportApp = `node node_modules/expo/bin/cli export --platform web --output-dir "${EXPORT_DIR}"`;
// The fonts are exported under a `.pnpm` folder.
const serveApp = `node "${join(ROOT, 'e2e/node_modules/sirv-cli/bin.js')}" "${EXPORT_DIR}" --single --dotfiles --quiet --host 127.0.0.1 --port ${WEB_PORT}`;

const app = {
  command: skips('export') ? serveApp : `${exportApp} && ${serveApp}`,
  cwd: join(ROOT, 'apps/mobile'),
  env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_PUBLIC_SERVER_URL: SERVER_URL },
  url: WEB_URL,
  timeout: STARTUP_MS,
};

const server = {
  command: 'npm run serve',
  cwd: ROOT,
  env: {
    HOST: '127.0.0.1',
    PORT: String(SERVER_PORT),
    CORS_ORIGINS: WEB_URL,
    RATE_LIMIT_PER_MINUTE: '1000',
  },
  url: `${SERVER_URL}/health`,
  timeout: STARTUP_MS,
};

export default defineConfig({
  projects: [{ name: 'browser', testDir: 'tests' }],
  outputDir: `test-results/${WEB_PORT}`,
  workers: 1,
  forbidOnly: Boolean(process.env.CI),
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    baseURL: WEB_URL,
    viewport: PHONE,
    locale: 'en-GB',
    screenshot: 'only-on-failure',
    launchOptions: launchOptions(),
  },
  webServer: skips('server') ? [app] : [app, server],
});
