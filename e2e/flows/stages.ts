import { expect, type Locator, type Page } from '@playwright/test'

import { pickDateOrTime, pressButtons } from '../support'
import { selectTab } from './navigation'

/** Matches the row by its status, since a toast can start with the same `label`. */
export const getStageRow = (page: Page, label: string): Locator =>
  page.getByRole('button', {
    name: new RegExp(`^${label}, (Pending|In Progress|Complete|Blocked),`),
  })

export const openStage = async (page: Page, label: string): Promise<void> => {
  await selectTab(page, 'Stages')
  await getStageRow(page, label).click()
}

export const setStageDueDate = async (page: Page, label: string, date: string): Promise<void> => {
  await openStage(page, label)
  await pickDateOrTime(page.getByRole('button', { name: 'Set due date' }), date)
  await pressButtons(page, 'Back')
}

/** Waits until Settlement home shows `label` as the current stage, and opens it from there. */
export const openCurrentStage = async (page: Page, label: string): Promise<void> => {
  await selectTab(page, 'Home')
  await pressButtons(page, `(Now: ${label}|${label} is blocked:)`)
}

export const completeCurrentStage = async (page: Page, label: string): Promise<void> => {
  await openCurrentStage(page, label)
  await pressButtons(page, 'Mark as complete')
  await expect(page.getByRole('button', { name: 'Reopen stage' })).toBeVisible()
  await pressButtons(page, 'Back')
}

export const blockCurrentStage = async (
  page: Page,
  label: string,
  reason: string,
): Promise<void> => {
  await openCurrentStage(page, label)
  await pressButtons(page, 'Mark as blocked')
  await page.getByRole('textbox', { name: 'Reason' }).fill(reason)
  await page.getByRole('dialog').getByRole('button', { name: 'Mark as blocked' }).click()
  await pressButtons(page, 'Back')
}

/** Moves the deadlines that the form ticks by default along with the settlement date. */
export const moveSettlementDate = async (
  page: Page,
  date: string,
  reason: string,
): Promise<void> => {
  await selectTab(page, 'Stages')
  await pressButtons(page, 'Move date')
  await pickDateOrTime(page.getByRole('button', { name: 'New settlement date' }), date)
  await pressButtons(page, 'Continue')
  await page.getByRole('textbox', { name: 'Reason' }).fill(reason)
  await pressButtons(page, 'Move settlement date')
}
