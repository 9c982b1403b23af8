import path from 'node:path'

import type { Page } from '@playwright/test'

import { VIEWPORTS } from './deviceProfile'

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../output/screenshots')

/** Bounds the wait on a screen that never stops moving, such as one with a spinner. */
const MAX_ATTEMPT_COUNT = 5

/** Repeats until two frames match, since Playwright cannot finish JavaScript-driven animations. */
const saveStableScreenshot = async (page: Page, fileName: string): Promise<void> => {
  let previousImage: Buffer | undefined

  for (let attempt = 0; attempt < MAX_ATTEMPT_COUNT; attempt += 1) {
    await page.evaluate(() => new Promise(requestAnimationFrame))
    const image = await page.screenshot({
      path: path.join(OUTPUT_DIRECTORY, fileName),
      animations: 'disabled',
    })
    if (previousImage?.equals(image)) return
    previousImage = image
  }
}

/** Saves `<name>-<light|dark>-<390|320>.png`, then restores the light theme and regular size. */
export const captureScreen = async (page: Page, name: string): Promise<void> => {
  for (const viewport of Object.values(VIEWPORTS)) {
    await page.setViewportSize(viewport)
    for (const colorScheme of ['light', 'dark'] as const) {
      await page.emulateMedia({ colorScheme })
      await saveStableScreenshot(page, `${name}-${colorScheme}-${viewport.width}.png`)
    }
  }
  await page.emulateMedia({ colorScheme: 'light' })
  await page.setViewportSize(VIEWPORTS.regular)
}
