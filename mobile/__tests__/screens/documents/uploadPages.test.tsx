import { screen, userEvent } from '@testing-library/react-native'

import { MAX_FILE_BYTES, MAX_PAGE_COUNT } from '@/config/fileLimits'

import { pressButton } from '../../components/pressButton'
import { chooseType } from './fixtures'
import { renderUpload } from './renderUpload'

/** Each page is named after the order in which it was prepared: "1", "2" and so on. */
const renderPages = async (libraryPhotoCount = 0) => {
  const { server, gateways } = await renderUpload()
  const { camera, files } = gateways
  const preparePhoto = camera.preparePhoto.bind(camera)
  let pageCount = 0
  camera.preparePhoto = async (photo, maxBytes) => ({
    ...(await preparePhoto(photo, maxBytes)),
    name: String((pageCount += 1)),
  })
  camera.libraryPhotos = Array(libraryPhotoCount).fill({ uri: 'file:///library/photo.heic' })
  if (libraryPhotoCount > 0) await pressButton('Photo library')

  const submitForm = async () => {
    await chooseType('Proof of deposit')
    await userEvent.paste(screen.getByLabelText('Title'), 'Bank statement')
    await pressButton('Upload document')
    await screen.findByText('Document uploaded')
    return { ...server.records.documents[0], pages: files.pdfPages.flat().map(({ name }) => name) }
  }
  return { camera, submitForm }
}

it('sends the pages from the camera as one PDF', async () => {
  const { submitForm } = await renderPages()
  await pressButton('Take photo')

  await pressButton('Capture photo')
  await pressButton('Capture photo')
  await pressButton('Use 2 pages')

  expect(await screen.findByText('2 pages, sent as one PDF · 6.0 MB')).toBeOnTheScreen()
  expect(await submitForm()).toMatchObject({ mimeType: 'application/pdf', pages: ['1', '2'] })
})

it('sends one photo from the library as a JPEG', async () => {
  const { submitForm } = await renderPages(1)

  expect(await submitForm()).toMatchObject({ mimeType: 'image/jpeg', pages: [] })
})

it.each([
  ['moves a page', ['Page 3 of 3', 'Move earlier', 'Move earlier', 'Close'], ['3', '1', '2']],
  ['removes a page', ['Page 2 of 3', 'Remove'], ['1', '3']],
  ['retakes a page', ['Page 2 of 3', 'Retake', 'Capture photo', 'Use 3 pages'], ['1', '4', '3']],
  ['adds a page', ['Add page', 'Take photo', 'Capture photo', 'Use 4 pages'], ['1', '2', '3', '4']],
])('%s', async (_description, buttonNames, expectedPages) => {
  const { submitForm } = await renderPages(3)

  for (const buttonName of buttonNames) await pressButton(buttonName)

  expect((await submitForm()).pages).toEqual(expectedPages)
})

it('offers every source again once the last page is removed', async () => {
  await renderPages(1)

  await pressButton('Page 1 of 1')
  await pressButton('Remove')

  expect(screen.getByRole('button', { name: 'Choose file' })).toBeOnTheScreen()
})

it('shrinks pages that together exceed 20 MB', async () => {
  const { submitForm } = await renderPages(8)

  const { sizeBytes, pages } = await submitForm()

  expect(pages).toHaveLength(8)
  expect(sizeBytes).toBeLessThan(MAX_FILE_BYTES)
})

it('says why no page can be added at the limit', async () => {
  await renderPages(MAX_PAGE_COUNT + 1)

  expect(await screen.findByText('A document can have up to 40 pages.')).toBeOnTheScreen()
  expect(screen.queryByText('Add page')).not.toBeOnTheScreen()
})

it('keeps its pages when photos from the library cannot be read', async () => {
  const { camera } = await renderPages(1)
  jest.spyOn(camera, 'preparePhoto').mockRejectedValue(new Error('Cannot decode the image'))
  jest.spyOn(console, 'warn').mockImplementation()

  await pressButton('Add page')
  await pressButton('Photo library')

  expect(await screen.findByText(/We couldn’t open those photos/)).toBeOnTheScreen()
  expect(screen.getByRole('button', { name: 'Page 1 of 1' })).toBeEnabled()
})

it('asks before Back discards the camera’s pages', async () => {
  await renderPages()
  await pressButton('Take photo')
  await pressButton('Capture photo')

  await pressButton('Back')

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen()
})
