import { expect, type Page } from '@playwright/test'

import { pressButtons } from '../support'
import { selectTab } from './navigation'

/** `choices` names the form's chips to select, such as a kind, a suggested title or an assignee. */
export const submitTask = async (page: Page, ...choices: string[]): Promise<void> => {
  await selectTab(page, 'Tasks')
  await page.getByRole('button', { name: 'New task', exact: true }).click()
  for (const name of choices) await page.getByRole('radio', { name, exact: true }).click()
  await pressButtons(page, 'Create task')
}

export const completeTask = async (page: Page, title: string): Promise<void> => {
  await selectTab(page, 'Tasks')
  await page.getByRole('checkbox', { name: title }).click()
  await expect(page.getByRole('button', { name: new RegExp(`^${title}.*Done`) })).toBeVisible()
}
