import type { Page } from '@playwright/test'

import type { DeviceAlert } from '@/gateways/types'

import { getAppUrl } from './serverUrls'

/** Leaves the device with its storage and background task, and stops its JavaScript timers. */
export const closeApp = async (page: Page, time: Date): Promise<void> => {
  await page.clock.install({ time: 0 })
  await page.goto(`${getAppUrl()}/?closed`)
  await page.clock.pauseAt(time)
}

/** Moves the device's clock to `time`, and resolves with the scheduled alerts that are then due. */
export const deliverDueAlerts = async (page: Page, time: Date): Promise<DeviceAlert[]> => {
  await page.clock.setSystemTime(time)
  return page.evaluate(() => {
    const push = globalThis.keydayPush
    for (const { id, sendAt } of push.scheduledAlerts) {
      if (sendAt && sendAt <= new Date()) push.fireAlert(id)
    }
    return push.deliveredAlerts.splice(0)
  })
}

/** Runs the background task at `time`, and resolves with the alerts that it presented. */
export const runBackgroundTask = async (page: Page, time: Date): Promise<DeviceAlert[]> => {
  await page.clock.setSystemTime(time)
  return page.evaluate(async () => {
    await globalThis.runKeydayBackgroundTask()
    return globalThis.keydayPush.deliveredAlerts.splice(0)
  })
}
