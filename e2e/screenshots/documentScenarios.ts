import type { Page } from '@playwright/test'

import {
  addProfessionals,
  createPdf,
  createPurchase,
  expect,
  getTimestampInHours,
  MEGABYTE,
  requestDocument,
  reviewDocument,
  sendRequest,
  uploadDocument,
  uploadVersion,
  type Account,
} from '../support'

export const LONG_TITLE =
  'Boundary survey and drainage report for the rear garden and the shared lane '
    .repeat(3)
    .slice(0, 200)

export const markAllRead = (...members: Account[]) =>
  Promise.all(
    members.map((member) => sendRequest(member, 'POST', '/notifications/read', { all: true })),
  )

export const waitForToastToHide = (page: Page) =>
  expect(page.getByRole('alert').filter({ has: page.getByRole('button') })).not.toBeInViewport()

/** Creates a purchase with four members, a document in each status and an open request. */
export const createVault = async () => {
  const purchase = await createPurchase()
  const team = await addProfessionals(purchase)
  const { buyer, settlement } = purchase
  const { adviser, lawyer } = team

  const statement = await uploadDocument(buyer, settlement)
  await reviewDocument(adviser, statement, {
    status: 'RequiresUpdate',
    comment: 'December is missing. Please send all six months.',
  })
  await uploadVersion(buyer, statement, createPdf(2 * MEGABYTE))

  const bill = await uploadDocument(buyer, settlement, {
    type: 'Identity',
    title: 'Utility bill',
    file: createPdf(310 * 1024, 'Electricity.pdf'),
  })
  await reviewDocument(adviser, bill, { status: 'Verified' })

  const passport = await uploadDocument(buyer, settlement, {
    type: 'Identity',
    title: 'Passport',
    file: createPdf(MEGABYTE, 'Passport scan.pdf'),
  })
  await reviewDocument(adviser, passport, {
    status: 'RequiresUpdate',
    comment: 'The expiry date is cut off. Please photograph the whole page.',
  })

  await uploadDocument(lawyer, settlement, {
    type: 'Contract',
    title: 'Draft contract for sale',
    file: createPdf(860 * 1024, 'Contract.pdf'),
  })
  await requestDocument(adviser, settlement, buyer, {
    linkedDocType: 'Other',
    title: 'Send your latest payslip',
    dueAt: getTimestampInHours(-16),
  })

  await markAllRead(buyer, ...Object.values(team))
  return { ...purchase, ...team, statement }
}
