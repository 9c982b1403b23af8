import { act, screen, waitFor } from '@testing-library/react-native'

import { useDownloadDocument, useUploadDocument } from '@/hooks/useDocumentFiles'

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

it('shares the file, with no timeout, when a download starts with an expired token', async () => {
  const app = await renderTransfers()
  app.server.expireAccessTokens()

  await act(() => app.getResult().download.submit(document))

  expect(app.server.listRequests('downloadDocument').at(-1)?.timeoutMs).toBe(0)
  expect(new TextDecoder().decode(app.gateways.files.sharedFiles[0].bytes)).toBe(FILE_CONTENT)
})

it("shows the server's message when a download is refused", async () => {
  const app = await renderTransfers()
  app.server.refuseNext('downloadDocument', 500, {
    code: 'FILE_CORRUPT',
    message: 'This file is damaged',
  })

  await act(() => app.getResult().download.submit(document))

  expect(await screen.findByText('This file is damaged')).toBeOnTheScreen()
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
