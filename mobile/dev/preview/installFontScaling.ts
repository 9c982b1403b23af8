import type { ReactNode } from 'react'
import {
  Dimensions,
  StyleSheet,
  Text,
  TextInput,
  useWindowDimensions,
  type TextProps,
} from 'react-native'

type Render = (props: TextProps, ...otherArguments: unknown[]) => ReactNode

const useScaledProps = (props: TextProps): TextProps => {
  const { allowFontScaling = true, maxFontSizeMultiplier, style } = props
  const { fontScale } = useWindowDimensions()
  const scale = allowFontScaling ? Math.min(fontScale, maxFontSizeMultiplier ?? Infinity) : 1
  const { fontSize, lineHeight } = StyleSheet.flatten(style)
  const scaledStyle = {
    fontSize: fontSize && fontSize * scale,
    lineHeight: lineHeight && lineHeight * scale,
  }

  return { ...props, style: [style, scaledStyle] }
}

/** Defines `keydaySetFontScale`, which imitates a phone's text size setting in the browser. */
export const installFontScaling = (): void => {
  let currentScale = 1

  // This listener runs before any component's, and all of them receive the same object.
  Dimensions.addEventListener('change', (dimensions) => {
    dimensions.window.fontScale = currentScale
  })

  // In react-native-web, both are `forwardRef` objects.
  for (const component of [Text, TextInput]) {
    const render: Render = Reflect.get(component, 'render')
    const ScaledComponent: Render = (props, ...otherArguments) =>
      render(useScaledProps(props), ...otherArguments)
    Reflect.set(component, 'render', ScaledComponent)
  }

  globalThis.keydaySetFontScale = (fontScale) => {
    currentScale = fontScale
    visualViewport?.dispatchEvent(new Event('resize'))
  }
}
