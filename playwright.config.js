const { existsSync } = require('node:fs');
const path = require('node:path');

const { defineConfig } = require('@playwright/test');

const port = Number(process.env.PREVIEW_PORT ?? 4173);

function findChromium() {
  const executablePath = process.env.PATH.split(path.delimiter)
    .flatMap((directory) =>
      ['chromium', 'chromium-browser', 'google-chrome'].map((name) => path.join(directory, name)),
    )
    .find(existsSync);
  if (!executablePath) throw new Error('Chromium is not on PATH, and CHROMIUM_PATH is not set');
  return executablePath;
}

module.exports = defineConfig({
  outputDir: 'dev/output/playwright',
  tsconfig: './jsconfig.json',
  testMatch: '*.spec.js',
  fullyParallel: true,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    baseURL: `http://127.0.0.1:${port}`,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    locale: 'en-US',
    reducedMotion: 'reduce',
    actionTimeout: 20_000,
    launchOptions: { executablePath: process.env.CHROMIUM_PATH ?? findChromium() },
  },
  projects: [
    { name: 'e2e', testDir: 'test/e2e' },
    { name: 'benchmark', testDir: 'dev/benchmark', workers: 1 },
    { name: 'screenshots', testDir: 'dev/screenshots', use: { deviceScaleFactor: 2 } },
  ],
  webServer: { command: `node dev/scripts/servePreview.js ${port}`, port },
});
