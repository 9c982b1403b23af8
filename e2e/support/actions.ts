import { readFile, writeFile } from 'node:fs/promises'

import { expect, test, type Locator, type Page } from '@playwright/test'

import type { DeviceAlert } from '@/gateways/types'
import type { LoginBody } from '@/types/api'

import type { TestFile } from './files'

/** Fills and submits the Sign in screen, and waits until it has closed. */
export const signIn = async (page: Page, { email, password }: LoginBody): Promise<void> => {
  const passwordField = page.getByLabel('Password', { exact: true })
  await page.getByLabel('Email', { exact: true }).fill(email)
  await passwordField.fill(password)
  await page.getByRole('button', { name: 'Sign in', exact: true }).click()
  await expect(passwordField).toBeHidden()
}

/** Opens the picker of a date or time `field`, and confirms `value`: 'YYYY-MM-DD' or 'HH:mm'. */
export const pickDateOrTime = async (field: Locator, value: string): Promise<void> => {
  const input = field.page().getByLabel(/^Selected (date|time)$/)
  const sheet = field.page().getByRole('dialog').filter({ has: input })
  await field.click()
  await input.fill(value)
  await sheet.getByRole('button', { name: 'Done' }).click()
  await expect(input).toBeHidden()
}

/** Presses the `button` that opens the file picker, and picks `file`. */
export const pickFile = async (button: Locator, file: TestFile): Promise<void> => {
  // Playwright copies a buffer into the page as base64, which can time out for a 25 MB file.
  const filePath = test.info().outputPath(file.name)
  await writeFile(filePath, file.buffer)

  const [chooser] = await Promise.all([button.page().waitForEvent('filechooser'), button.click()])
  await chooser.setFiles(filePath)
}

/** Presses `button`, and resolves with the file that a phone would pass to the share sheet. */
export const downloadFile = async (button: Locator): Promise<{ name: string; buffer: Buffer }> => {
  const [download] = await Promise.all([button.page().waitForEvent('download'), button.click()])
  return { name: download.suggestedFilename(), buffer: await readFile(await download.path()) }
}

export const listDeliveredAlerts = (page: Page): Promise<DeviceAlert[]> =>
  page.evaluate(() => globalThis.keydayPush.deliveredAlerts)

export const listScheduledAlerts = (page: Page): Promise<DeviceAlert[]> =>
  page.evaluate(() => globalThis.keydayPush.scheduledAlerts)

/** Presses, in order, the buttons whose names start with `namePrefixes`. */
export const pressButtons = async (page: Page, ...namePrefixes: string[]): Promise<void> => {
  for (const namePrefix of namePrefixes) {
    await page.getByRole('button', { name: new RegExp(`^${namePrefix}`) }).click()
  }
}

/** Ignores screens lower in the stack, which stay in the DOM. */
export const getVisibleText = (page: Page, text: string | RegExp): Locator =>
  page.getByText(text).filter({ visible: true })
