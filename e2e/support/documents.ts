import type { Locator, Page } from '@playwright/test'

import type {
  CreateTaskBody,
  Document,
  PropertyQuery,
  ReviewDocumentBody,
  Settlement,
  Task,
} from '@/types/api'

import { pickFile, pressButtons } from './actions'
import {
  addMember,
  createSettlement,
  createTask,
  registerAccount,
  sendRequest,
  uploadDocument,
  type Account,
} from './api'
import type { TestFile } from './files'

/** The Agent owns the settlement, and invites a Lawyer after the Buyer has uploaded two IDs. */
export const createUnapprovedLawyer = async (): Promise<Record<'buyer' | 'lawyer', Account>> => {
  const agent = await registerAccount('Jack O’Neill')
  const settlement = await createSettlement(agent, { role: 'Agent' })
  const buyer = await addMember(agent, settlement, 'Buyer', 'Erin Byrne')
  for (const title of ['Passport', 'Utility bill']) {
    await uploadDocument(buyer, settlement, { type: 'Identity', title })
  }
  return { buyer, lawyer: await addMember(agent, settlement, 'Lawyer', 'Priya Nair') }
}

export const requestDocument = (
  requester: Account,
  settlement: Settlement,
  assignee: Account,
  overrides: Partial<CreateTaskBody> = {},
): Promise<Task> =>
  createTask(requester, settlement, {
    kind: 'DocumentRequest',
    linkedDocType: 'DepositProof',
    title: 'Send your bank statement',
    assigneeId: assignee.id,
    ...overrides,
  })

export const reviewDocument = (
  reviewer: Account,
  { id, version }: Document,
  review: Omit<ReviewDocumentBody, 'version'>,
): Promise<void> =>
  sendRequest(reviewer, 'POST', `/documents/${id}/reviews`, { version, ...review })

export const uploadVersion = (
  uploader: Account,
  { id }: Document,
  file: TestFile,
): Promise<Document> => {
  const form = new FormData()
  form.append('file', new Blob([file.buffer]), file.name)
  return sendRequest(uploader, 'POST', `/documents/${id}/versions`, form)
}

export const createPropertyQuery = (
  author: Account,
  settlement: Settlement,
  title = 'Is the garden shed included?',
  body = 'The shed was in the photos but isn’t on the contents list. Does it stay?',
): Promise<PropertyQuery> =>
  sendRequest(author, 'POST', '/queries', { settlementId: settlement.id, title, body })

/** Matches the row by its file size, since a toast can start with the same `title`. */
export const getDocumentRow = (page: Page, title = 'Savings statement'): Locator =>
  page.getByRole('button', { name: new RegExp(`^${title}.* [KM]B`) })

export const chooseUploadFile = (page: Page, file: TestFile): Promise<void> =>
  pickFile(page.getByRole('button', { name: 'Choose file' }), file)

export const chooseDocumentType = async (page: Page, label: string): Promise<void> => {
  await pressButtons(page, 'Type')
  await page.getByRole('radio', { name: new RegExp(`^${label}`) }).click()
}
