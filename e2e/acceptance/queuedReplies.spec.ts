import type { Page } from '@playwright/test'

import type { QueryMessagePage } from '@/types/api'

import {
  cancelPurchase,
  createPropertyQuery,
  createPurchase,
  expect,
  getVisibleText,
  openFirstSettlement,
  pressButtons,
  sendRequest,
  test,
} from '../support'

const MESSAGES_URL = '**/queries/*/messages'

const createThread = async () => {
  const purchase = await createPurchase()
  const { id } = await createPropertyQuery(purchase.buyer, purchase.settlement)
  const listReplies = async () => {
    const path = `/queries/${id}/messages`
    const { items } = await sendRequest<QueryMessagePage>(purchase.buyer, 'GET', path)
    return items
      .map(({ body }) => body)
      .reverse()
      .slice(1)
  }

  return { ...purchase, listReplies }
}

const getReplyField = (page: Page) => page.getByRole('textbox', { name: 'Write a reply' })

const openThread = async (page: Page) => {
  await openFirstSettlement(page, 'Queries')
  await pressButtons(page, 'Is the garden shed')
  await expect(page.getByLabel(/^You, The shed/)).toBeVisible()
}

const sendReply = async (page: Page, text: string) => {
  await getReplyField(page).fill(text)
  await pressButtons(page, 'Send')
  await expect(page.getByLabel(`You, ${text}`)).toBeVisible()
}

const waitForStoredEntries = (page: Page, namePart: string, expectedCount: number) =>
  expect
    .poll(async () => {
      const keys = await page.evaluate(() => Object.keys(localStorage))
      return keys.filter((key) => key.includes(namePart))
    })
    .toHaveLength(expectedCount)

test('stores replies in the order written when the first is delayed', async ({ openApp }) => {
  const { buyer, listReplies } = await createThread()
  const page = await openApp(buyer)
  await openThread(page)
  let releaseRequest = () => {}
  const release = new Promise<void>((resolve) => (releaseRequest = resolve))
  await page.route(MESSAGES_URL, (route) => release.then(() => route.continue()), { times: 1 })

  await sendReply(page, 'First')
  await sendReply(page, 'Second')
  releaseRequest()

  await expect.poll(listReplies).toEqual(['First', 'Second'])
})

test('sends unsent replies after a restart, each once', async ({ openApp }) => {
  const { buyer, listReplies } = await createThread()
  const page = await openApp(buyer)
  await openThread(page)
  await page.route(MESSAGES_URL, (route) => void route.fetch(), { times: 1 })
  await sendReply(page, 'First')
  await sendReply(page, 'Second')
  await expect.poll(listReplies).toEqual(['First'])
  await waitForStoredEntries(page, ':queue.', 2)

  await page.reload()

  await expect.poll(listReplies).toEqual(['First', 'Second'])
})

test('keeps a draft through a restart', async ({ openApp }) => {
  const page = await openApp((await createThread()).buyer)
  await openThread(page)
  await getReplyField(page).fill('And the greenhouse?')
  await waitForStoredEntries(page, ':draft.', 1)

  await page.reload()
  await openThread(page)

  await expect(getReplyField(page)).toHaveValue('And the greenhouse?')
})

test('keeps a reply to a settlement cancelled meanwhile, under its address', async ({
  openApp,
}) => {
  const thread = await createThread()
  const page = await openApp(thread.buyer)
  await openThread(page)
  await page.context().setOffline(true)
  await sendReply(page, 'And the greenhouse?')
  await cancelPurchase(thread)

  await page.context().setOffline(false)
  await pressButtons(page, 'Review changes')

  await expect(getVisibleText(page, '14 Harbour View · This settlement is cancelled')).toBeVisible()
  await expect(getVisibleText(page, 'And the greenhouse?')).toBeVisible()
})
