import { expect, test as baseTest, type BrowserContext, type Page } from '@playwright/test'

import type { LoginBody } from '@/types/api'

import type { PreviewOptions } from '../../mobile/dev/globals'
import { signIn } from './actions'
import { TIME_ZONE } from './deviceProfile'
import { hasFontScaling } from './screenshotVariants'
import { getApiUrl, getAppUrl } from './serverUrls'

type DeviceOptions = PreviewOptions['permissions'] & { timeZone?: string }

interface Fixtures {
  /** Opens the app on a new device, and signs in through the screen unless `login` is omitted. */
  openApp: (login?: LoginBody, options?: DeviceOptions) => Promise<Page>
}

export const test = baseTest.extend<Fixtures>({
  openApp: async ({ browser }, use) => {
    const contexts: BrowserContext[] = []
    const uncaughtErrors: Error[] = []

    await use(async (login, { timeZone = TIME_ZONE, ...permissions } = {}) => {
      const context = await browser.newContext({ timezoneId: timeZone })
      contexts.push(context)
      await context.addInitScript(
        (options) => {
          globalThis.keydayPreview = options
        },
        { apiUrl: getApiUrl(), permissions, hasFontScaling },
      )

      const page = await context.newPage()
      page.on('pageerror', (error) => uncaughtErrors.push(error))
      await page.goto(getAppUrl())
      if (login) await signIn(page, login)
      return page
    })

    await Promise.all(contexts.map((context) => context.close()))
    expect(uncaughtErrors, 'uncaught errors in the app').toEqual([])
  },
})
