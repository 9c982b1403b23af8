import { randomBytes } from 'node:crypto'

import { defineConfig } from '@playwright/test'

import { findChromium } from './setup/findChromium'
import { TIME_ZONE, VIEWPORTS } from './support/deviceProfile'

// Playwright empties `outputDir` at startup, so each run has its own. Workers inherit the id.
process.env.E2E_RUN_ID ??= randomBytes(4).toString('hex')

export default defineConfig({
  globalSetup: './setup/globalSetup.ts',
  outputDir: `output/results/${process.env.E2E_RUN_ID}`,
  forbidOnly: Boolean(process.env.CI),
  fullyParallel: true,
  reporter: 'list',
  timeout: 180_000,
  expect: { timeout: 20_000 },
  use: {
    launchOptions: { executablePath: findChromium() },
    locale: 'en-GB',
    timezoneId: TIME_ZONE,
    viewport: VIEWPORTS.regular,
    contextOptions: { reducedMotion: 'reduce' },
    permissions: ['clipboard-read', 'clipboard-write'],
    actionTimeout: 20_000,
    navigationTimeout: 120_000,
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'acceptance', testDir: 'acceptance' },
    { name: 'screenshots', testDir: 'screenshots', use: { deviceScaleFactor: 2 } },
    { name: 'benchmarks', testDir: 'benchmarks', workers: 1, timeout: 600_000 },
  ],
})
