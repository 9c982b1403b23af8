import type { Task } from '@/types/api'

import { openAppWithTaskAlert } from '../flows/deviceAlerts'
import { expect, sendRequest, test } from '../support'
import { closeApp, runBackgroundTask } from '../support/closedApp'

test('a task marked done from its alert while offline is sent by the closed app', async ({
  openApp,
}) => {
  const { page, buyer, task, pressMarkDone } = await openAppWithTaskAlert(openApp)
  const isDone = async () => (await sendRequest<Task>(buyer, 'GET', `/tasks/${task.id}`)).done
  await page.getByRole('tab', { name: /My deadlines/ }).click()
  await expect(page.getByRole('checkbox', { name: task.title })).toBeVisible()
  await page.context().setOffline(true)

  await pressMarkDone()
  await expect(page.getByRole('button', { name: 'Undo' })).toBeVisible()
  await page.waitForFunction(() => Object.keys(localStorage).some((key) => key.includes(':queue.')))
  await page.goto('about:blank')
  await page.context().setOffline(false)
  await closeApp(page, new Date())
  expect(await isDone()).toBe(false)
  await runBackgroundTask(page, new Date())

  expect(await isDone()).toBe(true)
})
