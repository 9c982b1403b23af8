import { screen, waitFor } from '@testing-library/react-native'

import {
  adviser,
  buildDocument,
  buildSettlement,
  FILE_CONTENT,
  lawyer,
  SETTLEMENT_ID,
  toPerson,
} from '../../../dev/server/builders'
import { InMemoryServer } from '../../../dev/server/InMemoryServer'
import { pressButton } from '../../components/pressButton'
import { selectRadio } from '../../components/selectionControls'
import { getCurrentRoute, renderApp } from '../../support/renderApp'
import { buildRequest } from './fixtures'

const statement = buildDocument()
const passport = buildDocument({ type: 'Identity', title: 'Passport', status: 'Verified' })

const renderVault = (options: Parameters<typeof renderApp>[0] = {}) =>
  renderApp({
    documents: [passport, statement],
    route: ['Settlement', { settlementId: SETTLEMENT_ID, screen: 'Documents' }],
    ...options,
  })

it('groups documents by type, in the order of the types', async () => {
  await renderVault()

  const headings = await screen.findAllByRole('heading', { name: /^(Identity|Proof of deposit)$/ })

  expect(headings.map(({ props }) => props.children)).toEqual(['Proof of deposit', 'Identity'])
})

it('filters by status', async () => {
  await renderVault()

  await selectRadio('Verified')

  expect(screen.getByRole('button', { name: /^Passport.*Verified$/ })).toBeOnTheScreen()
  expect(screen.queryByText('Savings statement')).not.toBeOnTheScreen()
})

it('offers to clear a filter that matches nothing', async () => {
  await renderVault()
  await selectRadio('Requires Update')

  await pressButton('Show all documents')

  expect(screen.getByText('Savings statement')).toBeOnTheScreen()
})

it('downloads from the list in one tap', async () => {
  const { gateways } = await renderVault()

  await pressButton('Download Savings statement')

  await waitFor(() =>
    expect(gateways.files.sharedFiles).toMatchObject([{ name: 'Savings statement.pdf' }]),
  )
  expect(new TextDecoder().decode(gateways.files.sharedFiles[0].bytes)).toBe(FILE_CONTENT)
})

it('shows why a download failed', async () => {
  const { server } = await renderVault()
  server.refuseNext('getFileInfo', 500, {
    code: 'FILE_CORRUPT',
    message: 'The stored file is damaged.',
  })

  await pressButton('Download Savings statement')

  expect(await screen.findByText('The stored file is damaged.')).toBeOnTheScreen()
})

it('opens the upload form for a request made of the user', async () => {
  const request = buildRequest()
  await renderVault({ tasks: [request] })

  await pressButton('Upload for “Send your bank statement”')

  expect(getCurrentRoute()).toMatchObject({
    name: 'UploadDocument',
    params: { requestId: request.id },
  })
})

it('shows a requester whom they are waiting for', async () => {
  await renderVault({ user: adviser, tasks: [buildRequest()] })

  expect(await screen.findByText('Waiting for Erin · Due in 3 days')).toBeOnTheScreen()
})

it('keeps the user’s own request among the three that it shows', async () => {
  const otherRequests = Array.from({ length: 3 }, () =>
    buildRequest({ assignee: toPerson(lawyer) }),
  )
  await renderVault({ tasks: [...otherRequests, buildRequest({ title: 'Send your payslip' })] })

  expect(await screen.findByText('Send your payslip')).toBeOnTheScreen()
  expect(screen.getByRole('button', { name: 'See 1 more request in Tasks' })).toBeOnTheScreen()
})

it('offers no request to a member who cannot make one', async () => {
  await renderVault()

  await screen.findByRole('button', { name: 'Upload' })

  expect(screen.queryByText('Request a document')).not.toBeOnTheScreen()
})

it('leads from the empty state to the upload form', async () => {
  await renderVault({ documents: [] })

  await pressButton('Upload a document')

  expect(getCurrentRoute()?.name).toBe('UploadDocument')
})

it('loads the list on Retry after a failure', async () => {
  const server = new InMemoryServer({ documents: [statement] })
  server.refuseNext('listDocuments', 400, { code: 'INVALID_INPUT', message: 'Invalid cursor' })
  await renderVault({ server })

  await pressButton('Retry')

  expect(await screen.findByText('Savings statement')).toBeOnTheScreen()
})

it('disables upload and download offline, and says why', async () => {
  const { setOnline } = await renderVault()
  await screen.findByRole('button', { name: 'Upload' })

  await setOnline(false)

  expect(screen.getByRole('button', { name: 'Upload' })).toBeDisabled()
  expect(screen.getByRole('button', { name: 'Download Passport' })).toBeDisabled()
  expect(screen.getByText('Go online to upload or download.')).toBeOnTheScreen()
})

it('offers only downloads in a cancelled settlement', async () => {
  const settlement = buildSettlement({
    status: 'Cancelled',
    permissions: { canUploadDocument: false },
  })
  await renderVault({ settlements: [settlement] })

  await screen.findByText('This settlement is cancelled')

  expect(screen.getByRole('button', { name: 'Download Passport' })).toBeEnabled()
  expect(screen.queryByRole('button', { name: 'Upload' })).not.toBeOnTheScreen()
})
