import { expect, type Page } from '@playwright/test'

import { getVisibleText, NEXT_YEAR, pickDateOrTime } from '../support'

export const TARGET_DATE = `${NEXT_YEAR}-03-10`

/** Starts on Add checklist, and ends once its dates are shown. */
export const pickContractDate = async (page: Page, date = `${NEXT_YEAR}-01-25`): Promise<void> => {
  await pickDateOrTime(page.getByRole('button', { name: /^Contract date/ }), date)
  await expect(getVisibleText(page, 'Check each date against the contract')).toBeVisible()
}
