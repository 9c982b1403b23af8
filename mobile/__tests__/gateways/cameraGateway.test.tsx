import { fireEvent, render, screen } from '@testing-library/react-native'
import { Camera } from 'expo-camera'
import { File, Paths } from 'expo-file-system'
import { ImageManipulator } from 'expo-image-manipulator'
import { launchImageLibraryAsync } from 'expo-image-picker'
import { createRef } from 'react'

import { cameraGateway } from '@/gateways/cameraGateway'

jest.mock('expo-camera', () => ({
  Camera: { requestCameraPermissionsAsync: jest.fn() },
  CameraView: 'CameraView',
}))
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}))
jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }))

const photo = { uri: 'file:///cache/Camera/1.jpg' }
let decodedSize

/** Encodes one byte for each pixel of width. */
const createManipulatorContext = () => {
  let { width } = decodedSize
  const saveAsync = async () => {
    const file = new File(Paths.cache, `${width}.jpg`)
    file.write(new Uint8Array(width))
    return { uri: file.uri }
  }

  return {
    resize: (size) => (width = size.width),
    renderAsync: async () => ({ ...decodedSize, saveAsync, release: jest.fn() }),
    release: jest.fn(),
  }
}

beforeEach(() => {
  decodedSize = { width: 1000, height: 2000 }
  jest.mocked(ImageManipulator.manipulate).mockImplementation(createManipulatorContext)
})

it.each([
  [true, 'granted'],
  [false, 'denied'],
])('maps granted=%s to %s', async (granted, expected) => {
  jest.mocked(Camera.requestCameraPermissionsAsync).mockResolvedValue({ granted })

  expect(await cameraGateway.requestPermission()).toBe(expected)
})

describe('Viewfinder', () => {
  it('takes a photo through its ref', async () => {
    const ref = createRef()
    render(<cameraGateway.Viewfinder ref={ref} />, {
      createNodeMock: () => ({ takePictureAsync: async () => ({ ...photo, format: 'jpg' }) }),
    })

    expect(await ref.current.takePhoto()).toEqual(photo)
  })

  it.each([
    ['onReady', 'cameraReady'],
    ['onError', 'mountError'],
  ])('calls %s on the native %s event', (propName, eventName) => {
    const handler = jest.fn()
    render(<cameraGateway.Viewfinder {...{ [propName]: handler }} />)

    fireEvent(screen.root, eventName)

    expect(handler).toHaveBeenCalledTimes(1)
  })
})

describe('pickPhotos', () => {
  it('asks for at most maxCount photos, in the order of their selection', async () => {
    const assets = [{ uri: '3.heic' }, { uri: '1.png' }]
    jest.mocked(launchImageLibraryAsync).mockResolvedValue({ assets })

    expect(await cameraGateway.pickPhotos(2)).toEqual(assets)
    expect(launchImageLibraryAsync).toHaveBeenCalledWith(
      expect.objectContaining({ selectionLimit: 2, orderedSelection: true }),
    )
  })

  it('returns no photo when the user cancels', async () => {
    jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: true, assets: null })

    expect(await cameraGateway.pickPhotos(2)).toEqual([])
  })
})

describe('preparePhoto', () => {
  it('turns a 24 megapixel HEIC photo into a 6 megapixel JPEG', async () => {
    decodedSize = { width: 4000, height: 6000 }

    const file = await cameraGateway.preparePhoto({ uri: 'file:///cache/1.heic' }, Infinity)

    expect(file).toMatchObject({ sizeBytes: 2000, name: expect.stringMatching(/\.jpg$/) })
  })

  it('re-encodes a photo that already fits, so the original with its EXIF data is never sent', async () => {
    const file = await cameraGateway.preparePhoto(photo, 1000)

    expect(file).toMatchObject({ sizeBytes: 1000, mimeType: 'image/jpeg' })
    expect(file.uri).not.toBe(photo.uri)
  })

  it('shrinks a photo only until it fits', async () => {
    expect(await cameraGateway.preparePhoto(photo, 600)).toMatchObject({ sizeBytes: 500 })
  })

  it('rejects when no scale fits', async () => {
    await expect(cameraGateway.preparePhoto(photo, 10)).rejects.toThrow('maxBytes (10)')
  })
})
