import { act, screen, userEvent } from '@testing-library/react-native'

import { combineDateAndTime, parseDate } from '@/utils/dates'

import { adviser, buildDocument, getDateInDays } from '../../../dev/server/builders'
import { pressButton } from '../../components/pressButton'
import { navigateTo } from '../../support/renderApp'
import { renderDocument } from './renderDocument'

const document = buildDocument({
  permissions: {
    canReview: true,
    canUploadVersion: true,
    canEdit: false,
    canChangeType: false,
    canChangeVisibility: false,
    canDelete: false,
  },
})

const renderReview = () => renderDocument(document, { user: adviser })

const writeComment = async (comment: string) => {
  await pressButton('Requires Update')
  await userEvent.paste(await screen.findByLabelText('What needs to change'), comment)
}

it('verifies the version on screen', async () => {
  const { server } = await renderReview()

  await pressButton('Verify')

  expect(await screen.findByText('You verified version 1')).toBeOnTheScreen()
  expect(server.listRequests('reviewDocument')[0].body).toEqual({
    version: 1,
    status: 'Verified',
    expectedStatus: 'UnderReview',
  })
})

it('blocks Requires Update without a comment', async () => {
  const { server } = await renderReview()
  await writeComment('  ')

  await pressButton('Ask for update')

  expect(await screen.findByText('Say what needs to change')).toBeOnTheScreen()
  expect(server.listRequests('reviewDocument')).toEqual([])
})

it('sends the comment with 17:00 on the chosen due date', async () => {
  const { server, gateways } = await renderReview()
  const dueDate = getDateInDays(5)
  await writeComment('Page 2 is missing. ')
  gateways.datePicker.queueDate(parseDate(dueDate))
  await pressButton(/^Needed by/)

  await pressButton('Ask for update')

  await screen.findByText('You asked for an update')
  expect(server.listRequests('reviewDocument')[0].body).toEqual({
    version: 1,
    status: 'RequiresUpdate',
    expectedStatus: 'UnderReview',
    comment: 'Page 2 is missing.',
    dueAt: combineDateAndTime(dueDate, '17:00').toISOString(),
  })
})

it('refuses a due time that has passed', async () => {
  const { gateways } = await renderReview()
  await writeComment('Page 2 is missing.')
  gateways.datePicker.queueDate(parseDate(getDateInDays(-1)))
  await pressButton(/^Needed by/)

  await pressButton('Ask for update')

  expect(await screen.findByText(/has passed on that day/)).toBeOnTheScreen()
})

it('withholds Verify until the reviewer turns to a version that arrived live', async () => {
  const { server } = await renderReview()
  await screen.findByRole('button', { name: 'Verify' })

  server.records.documents[0].version = 2
  act(() => server.emitChange('Document', document))

  await screen.findByText('Version 2 has arrived')
  expect(screen.queryByRole('button', { name: 'Verify' })).not.toBeOnTheScreen()
  await pressButton('Review version 2')
  await pressButton('Verify')
  await screen.findByText('Document verified')
  expect(server.listRequests('reviewDocument')[0].body.version).toBe(2)
})

it('offers Verify at once on returning to a rejected document that has a new version', async () => {
  const { server } = await renderDocument(
    { ...document, status: 'RequiresUpdate' },
    { user: adviser },
  )
  await screen.findByRole('button', { name: 'Verify' })
  await pressButton('Back')
  Object.assign(server.records.documents[0], { version: 2, status: 'UnderReview' })
  act(() => server.emitChange('Document', document))

  await navigateTo('DocumentDetail', {
    settlementId: document.settlementId,
    documentId: document.id,
  })

  await screen.findByText(/· Version 2$/)
  expect(screen.getByRole('button', { name: 'Verify' })).toBeOnTheScreen()
})

it('lets a reviewer verify their own new version at once', async () => {
  const { gateways } = await renderReview()
  gateways.files.setPickedFile()
  await pressButton('Upload new version')
  await pressButton('Choose file')
  await pressButton('Upload version 2')

  await pressButton('Verify')

  expect(await screen.findByText('You verified version 2')).toBeOnTheScreen()
})

it('keeps the comment of a review that is refused because a newer version exists', async () => {
  const { server } = await renderReview()
  await writeComment('Page 2 is missing.')
  const message = 'The newest version is version 2. Review that one instead.'
  server.records.documents[0].version = 2
  server.refuseNext('reviewDocument', 409, { code: 'DOCUMENT_VERSION_OUTDATED', message })

  await pressButton('Ask for update')

  await screen.findByText(message)
  await pressButton('Review version 2')
  await pressButton('Requires Update')
  expect(await screen.findByLabelText('What needs to change')).toHaveDisplayValue(
    'Page 2 is missing.',
  )
})

it('disables the review offline, and says why', async () => {
  const { setOnline } = await renderReview()
  await screen.findByRole('button', { name: 'Verify' })

  await setOnline(false)

  expect(screen.getByRole('button', { name: 'Verify' })).toBeDisabled()
  expect(screen.getByText('You can review when you’re back online.')).toBeOnTheScreen()
})
