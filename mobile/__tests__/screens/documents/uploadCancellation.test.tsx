import { screen, userEvent, waitFor } from '@testing-library/react-native'

import { buildDocument, SETTLEMENT_ID } from '../../../dev/server/builders'
import { pressButton } from '../../components/pressButton'
import { renderApp } from '../../support/renderApp'
import { getRoleSwitch } from './fixtures'
import { fillUploadForm, renderUpload } from './renderUpload'

/** The server has stored the document, and its response is still on the way. */
const startStoredUpload = async () => {
  const app = await renderUpload()
  app.server.deferNextResponse('uploadDocument')
  await fillUploadForm()
  await pressButton('Upload document')
  await waitFor(() => expect(app.server.records.documents).toHaveLength(1))
  return app
}

const cancelOffline = async () => {
  const app = await startStoredUpload()
  await app.setOnline(false)
  await pressButton('Cancel upload')
  await screen.findByText('The file may have arrived')
  return app
}

/** The server has stored the document, shared with the Lawyer, and the app has shown a failure. */
const loseUploadResponse = async () => {
  const app = await renderUpload()
  app.server.loseNextResponse('uploadDocument')
  await fillUploadForm()
  await userEvent.press(getRoleSwitch('Lawyer'))
  await pressButton('Upload document')
  await screen.findByRole('button', { name: 'Retry' })
  await app.setOnline(false)
  await app.setOnline(true)
  return app
}

describe('Cancel upload', () => {
  it('removes a document that has already arrived', async () => {
    const { server } = await startStoredUpload()

    await pressButton('Cancel upload')

    expect(await screen.findByText('Upload cancelled')).toBeOnTheScreen()
    expect(server.records.documents).toEqual([])
  })

  it('names the upload of a new version to the server', async () => {
    const document = buildDocument()
    const { server } = await renderUpload({ documents: [document] }, { documentId: document.id })
    server.deferNext('uploadDocumentVersion')
    await pressButton('Choose file')
    await pressButton('Upload version 2')

    await pressButton('Cancel upload')

    await screen.findByText('Upload cancelled')
    const [{ body }] = server.listRequests('uploadDocumentVersion')
    expect(server.listRequests('cancelUpload')).toMatchObject([
      { params: { id: SETTLEMENT_ID, uploadId: body.id } },
    ])
  })

  it('finishes on reconnecting', async () => {
    const { server, setOnline } = await cancelOffline()

    await setOnline(true)

    expect(await screen.findByText('Upload cancelled')).toBeOnTheScreen()
    expect(server.records.documents).toEqual([])
  })

  it('finishes after a restart', async () => {
    const { server, gateways, setOnline } = await cancelOffline()
    screen.unmount()
    await setOnline(true)
    expect(server.records.documents).toHaveLength(1)

    await renderApp({ server, gateways })

    await waitFor(() => expect(server.records.documents).toEqual([]))
  })

  it('makes signing out ask first while it is unfinished', async () => {
    await cancelOffline()

    await pressButton(/^Account/)
    await pressButton('Sign out')

    expect(await screen.findByText('Sign out and lose your changes?')).toBeOnTheScreen()
  })

  it('is sent again after a timeout', async () => {
    const { server } = await startStoredUpload()
    server.timeOutNext('cancelUpload')

    await pressButton('Cancel upload')

    await screen.findByText('The file may have arrived')
    await screen.findByText('Upload cancelled', {}, { timeout: 60_000, interval: 1000 })
    expect(server.records.documents).toEqual([])
  })

  it('says so when the server refuses it', async () => {
    const { server } = await startStoredUpload()
    server.refuseNext('cancelUpload', 403, { code: 'RECORD_UNAVAILABLE', message: 'Unavailable' })

    await pressButton('Cancel upload')

    expect(await screen.findByText('We couldn’t cancel the upload')).toBeOnTheScreen()
  })
})

describe('after a lost response', () => {
  it('stores one document with the latest visibility', async () => {
    const { server } = await loseUploadResponse()

    await userEvent.press(getRoleSwitch('Lawyer'))
    await pressButton('Upload document')

    await screen.findByText('Document uploaded')
    expect(server.records.documents).toMatchObject([{ visibleRoles: ['Buyer', 'Adviser'] }])
  })

  it('stores one document with the latest file', async () => {
    const { server, gateways } = await loseUploadResponse()
    gateways.files.setPickedFile({ name: 'Gift letter.pdf' })

    await pressButton('Remove file')
    await pressButton('Choose file')
    await pressButton('Upload document')

    await screen.findByText('Document uploaded')
    expect(server.records.documents).toMatchObject([{ fileName: 'Gift letter.pdf' }])
  })

  it('keeps the stored document when nothing has changed', async () => {
    const { server } = await loseUploadResponse()
    const [{ id }] = server.records.documents

    await pressButton('Upload document')

    await screen.findByText('Document uploaded')
    expect(server.records.documents).toMatchObject([{ id }])
  })

  it('removes the stored document when the form is discarded', async () => {
    const { server } = await loseUploadResponse()

    await pressButton('Back')
    await pressButton('Discard')

    await waitFor(() => expect(server.records.documents).toEqual([]))
  })
})
