import type { Locator } from '@playwright/test'

import { openDocument } from '../flows/documents'
import { openStage } from '../flows/stages'
import {
  addMember,
  createPurchase,
  createTask,
  expect,
  getVisibleText,
  openFirstSettlement,
  sendRequest,
  test,
  uploadDocument,
} from '../support'

const DOUBLE_TAP_MS = 500

/**
 * Taps one point twice, the second time once `hasChanged` is true. The page's clock is paused in
 * between, so the taps are within half a second on any machine.
 */
const doubleTap = async (control: Locator, hasChanged: () => Promise<boolean>) => {
  const page = control.page()
  await control.click({ trial: true })
  const { x, y, width, height } = (await control.boundingBox())!
  const tapControl = () => page.mouse.click(x + width / 2, y + height / 2)

  // The previous tap's expiry is a real timer, which the fake clock can neither pause nor clear.
  await page.evaluate(
    (delay) => new Promise((resolve) => setTimeout(resolve, delay)),
    DOUBLE_TAP_MS,
  )
  await page.clock.pauseAt(Date.now() + 1000)
  await tapControl()
  await expect.poll(() => page.clock.runFor(10).then(hasChanged)).toBe(true)
  await tapControl()
  await page.clock.runFor(1000)
  await page.clock.resume()
}

test('a double tap in Done reopens one task', async ({ openApp }) => {
  const { buyer, settlement } = await createPurchase()
  for (const title of ['Book the survey', 'Send payslips']) {
    const { id } = await createTask(buyer, settlement, { title })
    await sendRequest(buyer, 'PATCH', `/tasks/${id}`, { done: true })
  }
  const page = await openApp(buyer)
  await openFirstSettlement(page, 'Tasks')
  await page.getByRole('radio', { name: /^Done/ }).click()
  const checkbox = page.getByRole('checkbox', { name: 'Send payslips' })

  await doubleTap(checkbox, () => checkbox.isHidden())

  await expect(page.getByRole('checkbox', { name: 'Book the survey' })).toBeChecked()
})

test('a double tap on Mark as complete does not press Reopen', async ({ openApp }) => {
  const page = await openApp((await createPurchase()).buyer)
  await openFirstSettlement(page)
  await openStage(page, 'Pre-approval')
  const reopenButton = page.getByRole('button', { name: 'Reopen stage' })

  await doubleTap(page.getByRole('button', { name: 'Mark as complete' }), () =>
    reopenButton.isVisible(),
  )

  await expect(page.getByRole('alertdialog')).toBeHidden()
})

test('a double tap on Verify does not press Requires Update', async ({ openApp }) => {
  const { buyer, settlement } = await createPurchase()
  const adviser = await addMember(buyer, settlement, 'Adviser', 'Tom Keane')
  const { title } = await uploadDocument(buyer, settlement)
  const page = await openApp(adviser)
  await openFirstSettlement(page)
  await openDocument(page, title, 'Under Review')
  const verifyButton = page.getByRole('button', { name: 'Verify', exact: true })

  await doubleTap(verifyButton, () => verifyButton.isHidden())

  await expect(getVisibleText(page, /^Verified$/).first()).toBeVisible()
  await expect(page.getByRole('dialog')).toBeHidden()
})

test('a double tap leaves the sheet that it opened open', async ({ openApp }) => {
  const page = await openApp((await createPurchase()).buyer)
  await openFirstSettlement(page)
  await openStage(page, 'Pre-approval')
  const sheet = page.getByRole('dialog')

  await doubleTap(page.getByRole('button', { name: 'Mark as blocked' }), () => sheet.isVisible())

  await expect(sheet).toBeVisible()
})

test('both quick taps on a control that has not moved count', async ({ openApp }) => {
  const page = await openApp()
  await page.getByRole('button', { name: 'Create an account' }).click()
  const checkbox = page.getByRole('checkbox', { name: 'I accept the terms' })

  await doubleTap(checkbox, () => checkbox.isChecked())

  await expect(checkbox).not.toBeChecked()
})
