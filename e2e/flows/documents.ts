import { expect, type Page } from '@playwright/test'

import {
  chooseDocumentType,
  chooseUploadFile,
  createPdf,
  getDocumentRow,
  getVisibleText,
  MEGABYTE,
  pressButtons,
} from '../support'
import { selectTab } from './navigation'

/** The form takes the document's title from the file name. */
const choosePdf = (page: Page, title: string): Promise<void> =>
  chooseUploadFile(page, createPdf(MEGABYTE, `${title}.pdf`))

/** Waits until the vault lists the document `title` with `status`, and opens it. */
export const openDocument = async (page: Page, title: string, status: string): Promise<void> => {
  await selectTab(page, 'Documents')
  await getDocumentRow(page, title).filter({ hasText: status }).click()
}

/** The request goes to the Buyer, whom the form selects by default. */
export const submitDocumentRequest = async (page: Page, typeLabel: string): Promise<void> => {
  await selectTab(page, 'Documents')
  await pressButtons(page, 'Request a document')
  await chooseDocumentType(page, typeLabel)
  await page.getByRole('radio', { name: 'Next week' }).click()
  await pressButtons(page, 'Send request')
}

export const fulfillDocumentRequest = async (page: Page, title: string): Promise<void> => {
  await selectTab(page, 'Documents')
  await pressButtons(page, 'Upload for')
  await choosePdf(page, title)
  await page.getByRole('textbox', { name: 'Title' }).fill(title)
  await pressButtons(page, 'Send to')
}

export const submitDocument = async (
  page: Page,
  typeLabel: string,
  title: string,
): Promise<void> => {
  await selectTab(page, 'Documents')
  await pressButtons(page, 'Upload')
  await choosePdf(page, title)
  await chooseDocumentType(page, typeLabel)
  await pressButtons(page, 'Upload document')
}

/** Starts on Document detail, and ends in the vault. */
export const submitNewVersion = async (page: Page, title: string): Promise<void> => {
  await pressButtons(page, 'Upload new version')
  await choosePdf(page, title)
  await pressButtons(page, 'Upload version')
  await expect(getVisibleText(page, /^Under Review$/)).toBeVisible()
  await pressButtons(page, 'Back')
}

export const verifyDocument = async (page: Page, title: string): Promise<void> => {
  await openDocument(page, title, 'Under Review')
  await pressButtons(page, 'Verify')
  await expect(getVisibleText(page, /^Verified$/)).toBeVisible()
  await pressButtons(page, 'Back')
}

export const rejectDocument = async (page: Page, title: string, comment: string): Promise<void> => {
  await openDocument(page, title, 'Under Review')
  await pressButtons(page, 'Requires Update')
  await page.getByRole('textbox', { name: 'What needs to change' }).fill(comment)
  await pressButtons(page, 'Ask for update', 'Back')
}
