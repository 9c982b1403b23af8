import type { Page } from '@playwright/test'

import { captureScreen, expect, getVisibleText } from '../support'

export const SERVER_ERROR = {
  status: 500,
  json: { code: 'INTERNAL_ERROR', message: 'Something went wrong on our side. Try again.' },
}

/** Waits until `text` is on the screen, then captures it. */
export const captureWithText = async (page: Page, text: string | RegExp, name: string) => {
  await expect(getVisibleText(page, text).first()).toBeVisible()
  await captureScreen(page, name)
}

export const captureLoading = async (page: Page, name: string) => {
  await expect(page.getByLabel('Loading').filter({ visible: true }).last()).toBeVisible()
  await captureScreen(page, `${name}-loading`)
}

/** Captures a screen while its request to `url` is pending, then failed, then retried offline. */
export const captureUnloadedStates = async (
  page: Page,
  name: string,
  url: RegExp,
  openScreen: () => Promise<void>,
  offlineText = 'Not saved on this phone yet',
) => {
  let failRequests = () => {}
  const failure = new Promise<void>((resolve) => (failRequests = resolve))
  await page.route(url, (route) => failure.then(() => route.fulfill(SERVER_ERROR)))
  await openScreen()
  await captureLoading(page, name)

  failRequests()
  await captureWithText(page, 'We couldn’t load this', `${name}-error`)

  await page.context().setOffline(true)
  await page.getByRole('button', { name: 'Retry' }).click()
  await captureWithText(page, offlineText, `${name}-never-loaded`)
}
