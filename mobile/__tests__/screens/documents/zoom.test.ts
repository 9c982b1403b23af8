import { MAX_SCALE, NO_ZOOM, panImage, scaleImage } from '@/screens/documents/viewer/zoom'

const viewport = { width: 400, height: 600 }

it('keeps the pinched corner where it is', () => {
  expect(scaleImage(NO_ZOOM, viewport, 2, { x: 0, y: 0 })).toEqual({ scale: 2, x: 200, y: 300 })
})

it('stops a drag at the edge of the image', () => {
  const zoom = { scale: 2, x: 0, y: 0 }

  expect(panImage(zoom, viewport, -900, 50)).toEqual({ scale: 2, x: -200, y: 50 })
})

it.each([
  [0.1, 1],
  [100, MAX_SCALE],
])('limits a factor of %d to a scale of %d', (factor, expectedScale) => {
  expect(scaleImage(NO_ZOOM, viewport, factor).scale).toBe(expectedScale)
})
