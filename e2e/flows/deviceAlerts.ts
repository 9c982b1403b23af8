import type { Page } from '@playwright/test'

import {
  createPurchase,
  createTask,
  expect,
  listScheduledAlerts,
  sendRequest,
  type Account,
} from '../support'

type OpenApp = (account: Account, options: { push: 'granted' }) => Promise<Page>

/** Opens the app as a Buyer whose device has scheduled the alerts of one task. */
export const openAppWithTaskAlert = async (openApp: OpenApp) => {
  const { buyer, settlement } = await createPurchase()
  await sendRequest(buyer, 'PATCH', '/me', { pushOptIn: true })
  const task = await createTask(buyer, settlement)
  const page = await openApp(buyer, { push: 'granted' })

  const findAlert = async () => (await listScheduledAlerts(page)).find((alert) => alert.canMarkDone)
  await expect.poll(findAlert).toBeDefined()
  const taskAlert = await findAlert()
  const pressMarkDone = () =>
    page.evaluate((alert) => globalThis.keydayPush.openAlert(alert, 'markedDone'), taskAlert!)

  return { page, buyer, settlement, task, pressMarkDone }
}
