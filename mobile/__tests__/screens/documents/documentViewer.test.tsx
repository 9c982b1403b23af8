import { act, fireEvent, screen, waitFor } from '@testing-library/react-native'
import { Image } from 'react-native'

import { createFakeGateways } from '../../../dev/createFakeGateways'
import { buildDocument, SETTLEMENT_ID } from '../../../dev/server/builders'
import { InMemoryServer } from '../../../dev/server/InMemoryServer'
import { pressButton } from '../../components/pressButton'
import { renderApp } from '../../support/renderApp'

const pdf = buildDocument()
const image = buildDocument({ title: 'Passport', fileName: 'Scan.jpg', mimeType: 'image/jpeg' })

let server: InMemoryServer

const setImageSize = (width: number, height: number) =>
  jest.spyOn(Image, 'getSize').mockImplementation((_uri, onSize) => onSize(width, height))

beforeEach(() => {
  setImageSize(2000, 3000)
  server = new InMemoryServer({ documents: [pdf, image] })
})

const renderDetail = ({ id }, gatewayOverrides = {}) =>
  renderApp({
    server,
    gateways: { ...createFakeGateways(), ...gatewayOverrides },
    route: ['DocumentDetail', { settlementId: SETTLEMENT_ID, documentId: id }],
  })

const findImage = () => screen.findByLabelText('Image of Passport')

describe('an image', () => {
  it('is shown in place, as a view of its version', async () => {
    const { gateways } = await renderDetail(image)

    await findImage()

    expect(gateways.files.downloads).toMatchObject([
      { url: `${server.gateway.apiUrl}/documents/${image.id}/file?version=1&purpose=View` },
    ])
  })

  it.each([
    [3000, 'none'],
    [30_000, 'resize'],
  ])('that is %i pixels high is decoded with resizeMethod %s', async (height, resizeMethod) => {
    setImageSize(2000, height)

    await renderDetail(image)

    await waitFor(() =>
      expect(screen.getByLabelText('Image of Passport')).toHaveProp('resizeMethod', resizeMethod),
    )
  })

  it('zooms on the whole screen without a second download', async () => {
    const { gateways } = await renderDetail(image)
    await pressButton('View full screen')
    await act(async () => server.emitChange('Document', image))

    await pressButton('Zoom in')

    expect(await screen.findByText('200%')).toBeOnTheScreen()
    expect(gateways.files.downloads).toHaveLength(1)
  })

  it('leaves the whole screen when its document is deleted', async () => {
    await renderDetail(image)
    await pressButton('View full screen')
    await screen.findByText('100%')

    server.records.documents = []
    await act(async () => server.emitChange('Document', image))

    expect(await screen.findByText('No longer available')).toBeOnTheScreen()
    expect(screen.queryByLabelText('Image of Passport')).not.toBeOnTheScreen()
  })

  it('says so when it cannot be decoded', async () => {
    await renderDetail(image)

    fireEvent(await findImage(), 'error')

    expect(screen.getByText('This image can’t be shown')).toBeOnTheScreen()
  })

  it('offers no Retry when its file is missing', async () => {
    server.refuseNext('getFileInfo', 410, { code: 'FILE_MISSING', message: 'It is missing' })

    await renderDetail(image)

    expect(await screen.findByText('It is missing')).toBeOnTheScreen()
    expect(screen.queryByText('Retry')).not.toBeOnTheScreen()
  })

  it('loads on Retry after a storage fault', async () => {
    server.refuseNext('getFileInfo', 503, { code: 'STORAGE_UNAVAILABLE', message: 'Try later' })
    await renderDetail(image)

    await pressButton('Retry')

    expect(await findImage()).toBeOnTheScreen()
  })
})

describe('a PDF', () => {
  it('is fetched only on Open, and drawn in the app where the platform can', async () => {
    const { gateways } = await renderDetail(pdf)
    await screen.findByText('Status history')
    expect(gateways.files.downloads).toEqual([])

    await pressButton('Open')

    expect(await screen.findByLabelText(`PDF ${pdf.fileName}`)).toBeOnTheScreen()
  })

  it('goes to the system viewer on other platforms', async () => {
    const openInSystemViewer = jest.fn().mockResolvedValue(undefined)
    const { gateways } = await renderDetail(pdf, { pdfViewer: { openInSystemViewer } })

    await pressButton('Open')

    await waitFor(() => expect(openInSystemViewer).toHaveBeenCalledTimes(1))
    expect(gateways.files.downloads[0].url).toContain('purpose=View')
  })

  it('suggests Download when no app can open it', async () => {
    const openInSystemViewer = jest.fn().mockRejectedValue(new Error('No Activity found'))
    jest.spyOn(console, 'warn').mockImplementation()
    await renderDetail(pdf, { pdfViewer: { openInSystemViewer } })

    await pressButton('Open')

    expect(await screen.findByText(/Install an app that reads PDFs/)).toBeOnTheScreen()
  })
})
