import { expect, type Page } from '@playwright/test'

/** Selects a tab of the open settlement. */
export const selectTab = async (page: Page, name: string): Promise<void> => {
  const tab = page.getByRole('tab', { name })
  await tab.click()
  await expect(tab).toHaveAttribute('aria-selected', 'true')
}
