import { expect, type Page } from '@playwright/test'

import { sendRequest } from './api'
import { getApiUrl, getAppUrl } from './serverUrls'

/** Shows the last email to `address`, once it contains `text`. Digests skip their delay. */
export const openLastMail = (page: Page, address: string, text: string): Promise<void> =>
  expect(async () => {
    await sendRequest(null, 'POST', '/dev/inbox/send-digests')
    await page.goto(`${getApiUrl()}/dev/inbox/${address}`)
    expect(await page.locator('body').innerText()).toContain(text)
  }).toPass()

/** Starts on the link page, and hands its `keyday://` link to the app as a phone would. */
export const followAppLink = async (page: Page): Promise<void> => {
  await page.waitForURL(/\/open\//)
  const url = await page.getByRole('link', { name: 'Open Keyday' }).getAttribute('href')
  await page.goto(`${getAppUrl()}/?${url?.replace('keyday:/', '')}`)
}
