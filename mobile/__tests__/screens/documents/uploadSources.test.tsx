import { screen, userEvent } from '@testing-library/react-native'
import { useEffect } from 'react'

import type { ViewfinderProps } from '@/gateways/types'

import { buildDocument } from '../../../dev/server/builders'
import { pressButton } from '../../components/pressButton'
import { renderUpload } from './renderUpload'

const attachPhoto = async () => {
  await pressButton('Take photo')
  await pressButton('Capture photo')
  await pressButton('Use photo')
}

describe('file picker', () => {
  it('refuses a 25 MB file as soon as it is chosen', async () => {
    const { gateways } = await renderUpload()
    gateways.files.setPickedFile({ name: 'Survey.pdf', sizeBytes: 25 * 1024 * 1024 })

    await pressButton('Choose file')

    expect(
      await screen.findByRole('alert', { name: /is 25.0 MB, and the limit is 20 MB/ }),
    ).toBeOnTheScreen()
    expect(screen.queryByRole('button', { name: 'Remove file' })).not.toBeOnTheScreen()
  })

  it('clears the error once an acceptable file is chosen', async () => {
    const { gateways } = await renderUpload()
    gateways.files.setPickedFile({ content: '' })
    await pressButton('Choose file')
    await screen.findByText(/is empty/)
    gateways.files.setPickedFile()

    await pressButton('Choose file')

    expect(screen.queryByText(/is empty/)).not.toBeOnTheScreen()
  })

  it('says so when the file cannot be read', async () => {
    const { gateways } = await renderUpload()
    jest.spyOn(gateways.files, 'pickFile').mockRejectedValue(new Error('The provider is offline'))

    await pressButton('Choose file')

    expect(await screen.findByText(/We couldn’t open that file/)).toBeOnTheScreen()
  })

  it('keeps a typed title when a file is chosen', async () => {
    await renderUpload()
    await userEvent.paste(await screen.findByLabelText('Title'), 'Gift letter')

    await pressButton('Choose file')

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Gift letter')
  })

  it('replaces a suggested title together with its file', async () => {
    const { gateways } = await renderUpload()
    await pressButton('Choose file')
    gateways.files.setPickedFile({ name: 'Gift letter.pdf' })

    await pressButton('Remove file')
    await pressButton('Choose file')

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Gift letter')
  })
})

describe('camera', () => {
  it('attaches a photo, shrunk to the upload limit', async () => {
    const { gateways } = await renderUpload()
    const preparePhoto = jest.spyOn(gateways.camera, 'preparePhoto')

    await attachPhoto()

    expect(await screen.findByText('1 page, sent as a JPEG · 3.0 MB')).toBeOnTheScreen()
    expect(preparePhoto).toHaveBeenCalledWith(expect.anything(), 20 * 1024 * 1024)
  })

  it('returns a photo to the new-version form that opened it', async () => {
    const document = buildDocument()
    await renderUpload({ documents: [document] }, { documentId: document.id })

    await attachPhoto()
    await pressButton('Upload version 2')

    expect(await screen.findByText('Version 2 uploaded')).toBeOnTheScreen()
  })

  it('releases the camera while the legal hub covers it', async () => {
    await renderUpload()
    await pressButton('Take photo')
    await screen.findByTestId('viewfinder')

    await pressButton('Legal hub')

    expect(
      screen.queryByTestId('viewfinder', { includeHiddenElements: true }),
    ).not.toBeOnTheScreen()
  })

  it('keeps the earlier pages when a photo cannot be saved', async () => {
    const { gateways } = await renderUpload()
    await pressButton('Take photo')
    await pressButton('Capture photo')
    jest.spyOn(gateways.camera, 'preparePhoto').mockRejectedValue(new Error('The disk is full'))
    jest.spyOn(console, 'warn').mockImplementation()

    await pressButton('Capture photo')

    expect(await screen.findByText('We couldn’t take the photo')).toBeOnTheScreen()
    expect(screen.getByRole('button', { name: 'Page 1 of 1' })).toBeOnTheScreen()
  })

  it('says so when the camera does not start', async () => {
    const FailingViewfinder = ({ onError }: ViewfinderProps) => {
      useEffect(() => onError?.(), [onError])
      return null
    }
    const { gateways } = await renderUpload()
    gateways.camera.Viewfinder = FailingViewfinder

    await pressButton('Take photo')

    expect(await screen.findByText('The camera didn’t start')).toBeOnTheScreen()
  })
})

it.each([
  ['Choose file', 'File access is off'],
  ['Take photo', 'Camera access is off'],
])('links to the device settings when "%s" is denied', async (buttonName, explanation) => {
  const { gateways } = await renderUpload()
  gateways.files.pickResult = { status: 'denied' }
  gateways.camera.permission = 'denied'
  await pressButton(buttonName)
  await screen.findByText(explanation)

  await pressButton('Open device settings')

  expect(gateways.device.openSettingsCount).toBe(1)
})
