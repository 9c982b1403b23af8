import path from 'node:path'

import type { Page } from '@playwright/test'

import { INITIAL_VARIANT, selectedVariants, type ScreenshotVariant } from './screenshotVariants'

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

const applyVariant = async (
  page: Page,
  { colorScheme, viewport, fontScale }: ScreenshotVariant,
): Promise<void> => {
  await page.setViewportSize(viewport)
  await page.emulateMedia({ colorScheme })
  await page.evaluate((scale) => globalThis.keydaySetFontScale?.(scale), fontScale)
}

/** Saves `<name>-<variant>.png` for each selected variant, then restores the initial one. */
export const captureScreen = async (page: Page, name: string): Promise<void> => {
  for (const variant of selectedVariants) {
    await applyVariant(page, variant)
    await saveStableScreenshot(page, `${name}-${variant.name}.png`)
  }
  await applyVariant(page, INITIAL_VARIANT)
}
