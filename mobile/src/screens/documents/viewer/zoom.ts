export interface Size {
  width: number
  height: number
}

/** `x` and `y` are the offset in points of the image's centre from the viewport's centre. */
export interface Zoom {
  scale: number
  x: number
  y: number
}

export const NO_ZOOM: Zoom = { scale: 1, x: 0, y: 0 }
export const MAX_SCALE = 8

const clampValue = (value: number, min: number, max: number): number =>
  Math.min(Math.max(value, min), max)

/** Moves the image by `changeX` and `changeY`, as far as its frame still covers the viewport. */
export const panImage = (zoom: Zoom, viewport: Size, changeX: number, changeY: number): Zoom => {
  const maxX = (viewport.width * (zoom.scale - 1)) / 2
  const maxY = (viewport.height * (zoom.scale - 1)) / 2

  return {
    scale: zoom.scale,
    x: clampValue(zoom.x + changeX, -maxX, maxX),
    y: clampValue(zoom.y + changeY, -maxY, maxY),
  }
}

/** Multiplies the scale by `factor`. The image's point under `focus` stays where it is. */
export const scaleImage = (
  zoom: Zoom,
  viewport: Size,
  factor: number,
  focus = { x: viewport.width / 2, y: viewport.height / 2 },
): Zoom => {
  const scale = clampValue(zoom.scale * factor, 1, MAX_SCALE)
  const growth = scale / zoom.scale - 1
  const changeX = (viewport.width / 2 + zoom.x - focus.x) * growth
  const changeY = (viewport.height / 2 + zoom.y - focus.y) * growth

  return panImage({ ...zoom, scale }, viewport, changeX, changeY)
}
