import { VIEWPORTS } from './deviceProfile'

export interface ScreenshotVariant {
  name: string
  colorScheme: 'light' | 'dark'
  viewport: { width: number; height: number }
  fontScale: number
}

/** Between the largest standard text size of iOS (1.35) and its first accessibility size (1.79). */
const LARGE_FONT_SCALE = 1.5

export const INITIAL_VARIANT: ScreenshotVariant = {
  name: 'light-390',
  colorScheme: 'light',
  viewport: VIEWPORTS.regular,
  fontScale: 1,
}

const variants = Object.values(VIEWPORTS).flatMap((viewport): ScreenshotVariant[] => [
  { name: `light-${viewport.width}`, colorScheme: 'light', viewport, fontScale: 1 },
  { name: `dark-${viewport.width}`, colorScheme: 'dark', viewport, fontScale: 1 },
  { name: `large-${viewport.width}`, colorScheme: 'light', viewport, fontScale: LARGE_FONT_SCALE },
])

const getVariant = (name: string): ScreenshotVariant => {
  const variant = variants.find((candidate) => candidate.name === name.trim())
  if (variant) return variant

  const validNames = variants.map((candidate) => candidate.name).join(', ')
  throw new Error(`SCREENSHOT_VARIANTS contains "${name}". Valid names: ${validNames}`)
}

/** The variants that `SCREENSHOT_VARIANTS` lists, or all without large text. */
export const selectedVariants = process.env.SCREENSHOT_VARIANTS
  ? process.env.SCREENSHOT_VARIANTS.split(',').map(getVariant)
  : variants.filter(({ fontScale }) => fontScale === 1)

export const hasFontScaling = selectedVariants.some(({ fontScale }) => fontScale !== 1)
