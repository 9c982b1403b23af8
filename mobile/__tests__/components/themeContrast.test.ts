import { darkTheme, lightTheme } from '@/config/theme'

const MIN_TEXT_CONTRAST = 4.5
const MIN_CONTROL_CONTRAST = 3

/** WCAG 2 relative luminance of a `#RRGGBB` colour. */
const getLuminance = (color: string) => {
  const [red, green, blue] = [1, 3, 5]
    .map((index) => parseInt(color.slice(index, index + 2), 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4))

  return 0.2126 * red + 0.7152 * green + 0.0722 * blue
}

const getContrast = (...colors: [string, string]) => {
  const luminances = colors.map(getLuminance)

  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05)
}

const findLowContrastPairs = (
  foregrounds: string[],
  backgrounds: string[],
  minContrast = MIN_TEXT_CONTRAST,
) =>
  foregrounds
    .flatMap((foreground) => backgrounds.map((background) => ({ foreground, background })))
    .filter(({ foreground, background }) => getContrast(foreground, background) < minContrast)

it('measures the reference contrast of #777777 on white', () => {
  expect(getContrast('#777777', '#FFFFFF')).toBeCloseTo(4.48)
})

describe.each([
  ['light', lightTheme],
  ['dark', darkTheme],
])('the %s theme meets WCAG AA', (_name, { colors, tones }) => {
  const toneColors = Object.values(tones).map(({ color }) => color)
  const tints = Object.values(tones).map(({ tint }) => tint)
  const surfaces = [colors.background, colors.surface]

  it('for text of any tone on any surface or tint', () => {
    expect(findLowContrastPairs([colors.text, ...toneColors], [...surfaces, ...tints])).toEqual([])
  })

  it('for text on filled buttons and markers', () => {
    expect(findLowContrastPairs([colors.onPrimary], toneColors)).toEqual([])
  })

  it('for text on the header', () => {
    expect(findLowContrastPairs([colors.onHeader, colors.onHeaderMuted], [colors.header])).toEqual(
      [],
    )
  })

  it('for text on the accent badge', () => {
    expect(findLowContrastPairs([colors.onAccent], [colors.accent])).toEqual([])
  })

  it('for the outlines of controls', () => {
    expect(findLowContrastPairs([colors.outline], surfaces, MIN_CONTROL_CONTRAST)).toEqual([])
  })
})
