import { act, screen, waitFor } from '@testing-library/react-native'

import { useDownloadDocument, useUploadDocument } from '@/hooks/useDocumentFiles'
import { STALL_TIMEOUT_MS } from '@/services/http/stallTimeout'

import { buildDocument, FILE_CONTENT, SETTLEMENT_ID } from '../../dev/server/builders'
import { renderDataHook } from '../support/renderDataHook'

const document = buildDocument()

const renderTransfers = async () => {
  const app = await renderDataHook(
    () => ({ upload: useUploadDocument(SETTLEMENT_ID), download: useDownloadDocument() }),
    { documents: [document] },
  )
  const file = app.gateways.files.createFile({ name: 'Договор Müller.pdf' })
  const startUpload = () =>
    act(
      async () =>
        void app.getResult().upload.submit({
          file,
          type: 'Contract',
          title: 'Contract',
          visibleRoles: ['Buyer', 'Lawyer'],
        }),
    )

  return { ...app, startUpload }
}

it('sends the file once, with no timeout, when an upload starts with an expired token', async () => {
  const app = await renderTransfers()
  app.server.expireAccessTokens()

  await app.startUpload()

  expect(app.server.listRequests('uploadDocument')).toMatchObject([{ timeoutMs: 0 }])
  expect(app.server.records.documents[0]).toMatchObject({
    fileName: 'Договор Müller.pdf',
    visibleRoles: ['Buyer', 'Lawyer'],
  })
})

it('downloads with a valid token when the saved one has expired', async () => {
  const app = await renderTransfers()
  app.server.expireAccessTokens()

  await act(() => app.getResult().download.submit(document))

  const [accessToken] = app.server.records.sessions[0].accessTokens
  expect(app.gateways.files.downloads).toMatchObject([
    { headers: { Authorization: `Bearer ${accessToken}` } },
  ])
  expect(new TextDecoder().decode(app.gateways.files.sharedFiles[0].bytes)).toBe(FILE_CONTENT)
})

it("shows the server's message when a download is refused", async () => {
  const app = await renderTransfers()
  app.server.refuseNext('getFileInfo', 500, {
    code: 'FILE_CORRUPT',
    message: 'This file is damaged',
  })

  await act(() => app.getResult().download.submit(document))

  expect(await screen.findByText('This file is damaged')).toBeOnTheScreen()
})

it('offers Retry when a download stalls', async () => {
  const app = await renderTransfers()
  app.gateways.files.download = ({ signal }) =>
    new Promise((_resolve, reject) => signal.addEventListener('abort', reject))
  await act(async () => void app.getResult().download.submit(document))

  await act(() => jest.advanceTimersByTimeAsync(STALL_TIMEOUT_MS))

  expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen()
})

it('offers Retry when an upload stalls', async () => {
  const app = await renderTransfers()
  app.server.deferNext('uploadDocument')
  await app.startUpload()

  await act(() => jest.advanceTimersByTimeAsync(STALL_TIMEOUT_MS))

  expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen()
})

it('continues a slow upload that still makes progress', async () => {
  const app = await renderTransfers()
  const upload = app.server.deferNext('uploadDocument')
  await app.startUpload()

  for (const progress of [0.1, 0.2, 0.3]) {
    act(() => upload.reportProgress(progress))
    await act(() => jest.advanceTimersByTimeAsync(STALL_TIMEOUT_MS / 2))
  }

  expect(app.getResult().upload.isPending).toBe(true)
})

it('reports upload progress', async () => {
  const app = await renderTransfers()
  const upload = app.server.deferNext('uploadDocument')
  await app.startUpload()

  act(() => upload.reportProgress(0.64))

  expect(app.getResult().upload.progress).toBe(0.64)
})

it('shows no error when an upload is cancelled', async () => {
  const app = await renderTransfers()
  app.server.deferNext('uploadDocument')
  await app.startUpload()
  await waitFor(() => expect(app.getResult().upload.isPending).toBe(true))

  app.getResult().upload.cancel()

  await waitFor(() => expect(app.getResult().upload.isPending).toBe(false))
  expect(screen.queryByRole('button', { name: 'Retry' })).toBeNull()
})
