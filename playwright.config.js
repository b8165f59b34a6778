const { execSync } = require('node:child_process');
const { defineConfig } = require('@playwright/test');

// An empty path makes Playwright use the browser that it installed itself.
const executablePath =
  process.env.CHROMIUM_PATH ??
  execSync('command -v chromium chromium-browser google-chrome || true', {
    shell: 'bash',
    encoding: 'utf8',
  }).split('\n')[0];

module.exports = defineConfig({
  timeout: 90000,
  expect: { timeout: 15000 },
  workers: '50%',
  forbidOnly: Boolean(process.env.CI),
  retries: process.env.CI ? 2 : 0,
  reporter: 'list',
  use: {
    actionTimeout: 15000,
    launchOptions: {
      executablePath: executablePath || undefined,
      args: [
        '--disable-gpu',
        '--disable-quic',
        // Tests serve the page themselves, so Chromium takes it for a public site,
        // and can refuse its requests to a loopback API.
        '--ip-address-space-overrides=127.0.0.1:0=public',
      ],
    },
  },
  projects: [
    { name: 'e2e', testDir: 'e2e', testIgnore: 'gallery/**' },
    { name: 'gallery', testDir: 'e2e/gallery', timeout: 300000 },
    { name: 'benchmark', testDir: 'benchmarks', timeout: 300000 },
  ],
});
