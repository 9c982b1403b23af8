import { act, screen, userEvent, waitFor } from '@testing-library/react-native'

import { navigationRef } from '@/navigation/rootNavigation'

import { buildDocument } from '../../../dev/server/builders'
import { pressButton } from '../../components/pressButton'
import { getCurrentRoute } from '../../support/renderApp'
import { getRoleSwitch } from './fixtures'
import { fillUploadForm, renderUpload } from './renderUpload'

const startDeferredUpload = async () => {
  const { server } = await renderUpload()
  const response = server.deferNext('uploadDocument')
  await fillUploadForm()
  await pressButton('Upload document')
  await waitFor(() => expect(server.listRequests('uploadDocument')).toHaveLength(1))
  return { server, response }
}

it('uploads under the file’s name with the type’s visibility, then closes', async () => {
  const { server } = await renderUpload()
  await fillUploadForm()

  await pressButton('Upload document')

  expect(await screen.findByText('Document uploaded')).toBeOnTheScreen()
  expect(server.records.documents).toMatchObject([
    { type: 'DepositProof', title: 'Savings statement', visibleRoles: ['Buyer', 'Adviser'] },
  ])
  await waitFor(() => expect(getCurrentRoute()?.name).toBe('Home'))
})

it('names each missing value beside its field', async () => {
  await renderUpload()

  await pressButton('Upload document')

  expect(await screen.findByText('Choose a file or take a photo')).toBeOnTheScreen()
  expect(screen.getByText('Choose a type of document')).toBeOnTheScreen()
  expect(screen.getByText('Give it a title')).toBeOnTheScreen()
})

it('shows the progress', async () => {
  const { response } = await startDeferredUpload()

  act(() => response.reportProgress(0.64))

  expect(screen.getByText('1.3 MB of 2.0 MB sent')).toBeOnTheScreen()
  expect(screen.getByRole('progressbar', { name: 'Upload progress' })).toHaveAccessibilityValue({
    now: 64,
  })
})

it('closes only the form when the upload ends below another screen', async () => {
  const { response } = await startDeferredUpload()
  await pressButton('Legal hub')

  response.release()

  await screen.findByText('Document uploaded')
  await waitFor(() =>
    expect(navigationRef.getRootState().routes).toMatchObject([
      { name: 'Home' },
      { name: 'LegalHub' },
    ]),
  )
})

it('returns to the filled form when the upload is cancelled', async () => {
  const { server } = await startDeferredUpload()

  await pressButton('Cancel upload')

  expect(await screen.findByRole('button', { name: 'Upload document' })).toBeEnabled()
  expect(screen.getByText('Savings statement.pdf')).toBeOnTheScreen()
  expect(server.records.documents).toEqual([])
})

it('retries a failed upload from the toast', async () => {
  const { server } = await renderUpload()
  server.timeOutNext('uploadDocument')
  await fillUploadForm()
  await pressButton('Upload document')

  await pressButton('Retry')

  expect(await screen.findByText('Document uploaded')).toBeOnTheScreen()
})

it('does not share with a role that was switched off before the retry', async () => {
  const { server } = await renderUpload()
  server.timeOutNext('uploadDocument')
  await fillUploadForm()
  await userEvent.press(getRoleSwitch('Lawyer'))
  await pressButton('Upload document')
  await screen.findByRole('button', { name: 'Retry' })
  await userEvent.press(getRoleSwitch('Lawyer'))

  await pressButton('Retry')

  await screen.findByText('Document uploaded')
  expect(server.records.documents[0].visibleRoles).toEqual(['Buyer', 'Adviser'])
})

it('shows the server’s refusal of a file beside the file', async () => {
  const { server } = await renderUpload()
  const message = 'This file is not a PDF, JPEG or PNG.'
  server.refuseNext('uploadDocument', 415, { code: 'FILE_TYPE_UNSUPPORTED', message })
  await fillUploadForm()

  await pressButton('Upload document')

  expect(await screen.findByRole('alert', { name: message })).toBeOnTheScreen()
})

it('asks before discarding a chosen file', async () => {
  await renderUpload()
  await pressButton('Choose file')

  await pressButton('Back')

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen()
})

it('disables the upload offline, and says why', async () => {
  const { setOnline } = await renderUpload()
  await fillUploadForm()

  await setOnline(false)

  expect(screen.getByRole('button', { name: 'Upload document' })).toBeDisabled()
  expect(screen.getByText('You can upload when you’re back online.')).toBeOnTheScreen()
})

it('uploads a new version from a file alone', async () => {
  const document = buildDocument({ status: 'Verified' })
  await renderUpload({ documents: [document] }, { documentId: document.id })
  await pressButton('Choose file')

  await pressButton('Upload version 2')

  expect(await screen.findByText('Version 2 uploaded')).toBeOnTheScreen()
})

it('keeps the file when switching to a new version of a document that requires an update', async () => {
  await renderUpload({ documents: [buildDocument({ status: 'RequiresUpdate' })] })
  await fillUploadForm()
  await userEvent.clear(screen.getByLabelText('Title'))

  await pressButton('Upload as a new version')
  await pressButton('Upload version 2')

  expect(await screen.findByText('Version 2 uploaded')).toBeOnTheScreen()
})
