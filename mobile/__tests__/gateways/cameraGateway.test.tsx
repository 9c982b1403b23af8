import { fireEvent, render, screen } from '@testing-library/react-native'
import { Camera } from 'expo-camera'
import { File, Paths } from 'expo-file-system'
import { ImageManipulator } from 'expo-image-manipulator'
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

const photo = { uri: 'file:///cache/Camera/1.jpg', width: 1000, height: 2000 }

/** Encodes one byte for each pixel of width. */
const createManipulatorContext = () => {
  let { width } = photo
  const saveAsync = async () => {
    const file = new File(Paths.cache, `${width}.jpg`)
    file.write(new Uint8Array(width))
    return { uri: file.uri }
  }

  return {
    resize: (size) => (width = size.width),
    renderAsync: async () => ({ saveAsync, release: jest.fn() }),
    release: jest.fn(),
  }
}

beforeEach(() => {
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

describe('preparePhoto', () => {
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
