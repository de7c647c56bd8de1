import { existsSync } from 'node:fs';
import path from 'node:path';

import { defineConfig } from '@playwright/test';
import which from 'which';

// A variable keeps its first value, so the shell overrides .env, which overrides .env.example.
for (const fileName of ['.env', '.env.example']) {
  const filePath = path.join(import.meta.dirname, fileName);
  if (existsSync(filePath)) process.loadEnvFile(filePath);
}

const CHROMIUM_COMMANDS = ['chromium', 'chromium-browser', 'google-chrome'];

function findChromium() {
  const executablePath =
    process.env.CHROMIUM_PATH ||
    CHROMIUM_COMMANDS.map((command) => which.sync(command, { nothrow: true })).find(Boolean);
  if (!executablePath) throw new Error('Chromium is not on PATH. Install it or set CHROMIUM_PATH.');
  return executablePath;
}

export default defineConfig({
  testDir: 'e2e',
  testMatch: '*.spec.js',
  outputDir: 'build/e2e/results',
  globalSetup: './e2e/support/buildPreview.js',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  // Each test starts a database and a server, and renders WebGL on the CPU.
  timeout: 90_000,
  expect: { timeout: 15_000 },
  use: {
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    isMobile: true,
    locale: 'ko-KR',
    timezoneId: 'Asia/Seoul',
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      args: ['--use-angle=swiftshader', '--enable-unsafe-swiftshader'],
    },
  },
});
