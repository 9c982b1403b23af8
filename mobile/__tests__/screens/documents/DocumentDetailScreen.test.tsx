import { act, screen, waitFor } from '@testing-library/react-native'

import { adviser, buildDocument, getTimeInHours, toPerson } from '../../../dev/server/builders'
import { pressButton } from '../../components/pressButton'
import { getCurrentRoute } from '../../support/renderApp'
import { renderDocument } from './renderDocument'

const revisedDocument = buildDocument({
  version: 2,
  versions: [
    ...buildDocument({ version: 2 }).versions,
    ...buildDocument({ fileName: 'November.pdf' }).versions,
  ],
  reviews: [
    {
      version: 1,
      status: 'RequiresUpdate',
      comment: 'Page 2 is missing.',
      reviewer: toPerson(adviser),
      createdAt: getTimeInHours(-24),
    },
  ],
})

it('shows the metadata and who can see the document', async () => {
  await renderDocument(revisedDocument)

  expect(await screen.findByText('Proof of deposit · PDF · 2.0 MB · Version 2')).toBeOnTheScreen()
  expect(screen.getByText('Visible to Buyer and Adviser')).toBeOnTheScreen()
})

it('lists uploads and reviews, newest first', async () => {
  await renderDocument(revisedDocument)

  const entries = await screen.findAllByText(/uploaded version|asked for an update/)

  expect(entries.map(({ props }) => props.children)).toEqual([
    'You uploaded version 2',
    'Tom asked for an update',
    'You uploaded version 1',
  ])
})

it.each([
  ['Download', '2', 'Savings statement.pdf'],
  ['Download version 1', '1', 'November.pdf'],
])('"%s" shares version %s as %s', async (buttonName, version, name) => {
  const { server, gateways } = await renderDocument(revisedDocument)

  await pressButton(buttonName)

  await waitFor(() => expect(gateways.files.sharedFiles).toMatchObject([{ name }]))
  expect(String(server.listRequests('getFileInfo')[0].query.version)).toBe(version)
})

it('names the verifier to a member who cannot review', async () => {
  await renderDocument(buildDocument())

  expect(await screen.findByText('Waiting for Tom Keane to review it.')).toBeOnTheScreen()
  expect(screen.queryByRole('button', { name: 'Verify' })).not.toBeOnTheScreen()
})

it('says so when no verifier can see the document', async () => {
  await renderDocument(buildDocument({ visibleRoles: ['Buyer'], verifierIds: [] }))

  expect(await screen.findByText('No one can verify this yet')).toBeOnTheScreen()
})

it('repeats the review comment on the new-version form', async () => {
  await renderDocument(
    buildDocument({ status: 'RequiresUpdate', reviewComment: 'Page 2 is missing.' }),
  )

  await pressButton('Upload new version')

  await screen.findByRole('button', { name: 'Upload version 2' })
  expect(screen.getByText('Page 2 is missing.')).toBeOnTheScreen()
})

it('says who can edit instead of offering actions that the user lacks', async () => {
  const permissions = {
    canReview: false,
    canUploadVersion: false,
    canEdit: false,
    canChangeType: false,
    canChangeVisibility: false,
    canDelete: false,
  }
  await renderDocument(buildDocument({ permissions }))

  expect(await screen.findByText('Only its uploader can rename or delete it')).toBeOnTheScreen()
  expect(screen.queryByRole('button', { name: /^(Upload|Edit|Delete)/ })).not.toBeOnTheScreen()
})

it('deletes the document after confirmation, then closes', async () => {
  const { server } = await renderDocument(buildDocument())
  await pressButton('Delete document')

  await pressButton('Delete')

  await waitFor(() => expect(getCurrentRoute()?.name).toBe('Home'))
  expect(server.records.documents).toEqual([])
})

it('keeps the document when the confirmation is cancelled', async () => {
  const { server } = await renderDocument(buildDocument())
  await pressButton('Delete document')

  await pressButton('Cancel')

  expect(server.listRequests('deleteDocument')).toEqual([])
})

it('removes the document from the screen when access to it ends', async () => {
  const document = buildDocument()
  const { server } = await renderDocument(document)
  await screen.findByRole('heading', { name: 'Savings statement' })

  server.records.documents = []
  act(() => server.emitChange('Document', document))

  expect(await screen.findByText('No longer available')).toBeOnTheScreen()
})

it('disables every action offline, and says why', async () => {
  const { setOnline } = await renderDocument(buildDocument())
  await screen.findByRole('heading', { name: 'Savings statement' })

  await setOnline(false)

  expect(
    screen.getAllByRole('button', { name: /^(Download|Upload|Edit|Delete)/, disabled: true }),
  ).toHaveLength(4)
  expect(screen.getByText('Go online to open, download or edit.')).toBeOnTheScreen()
})
