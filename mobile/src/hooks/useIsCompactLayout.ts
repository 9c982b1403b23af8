import { useWindowDimensions } from 'react-native'

const MIN_REGULAR_WIDTH = 360

/** Whether a narrow window or large text leaves a row no room for two texts side by side. */
export const useIsCompactLayout = (): boolean => {
  const { width, fontScale } = useWindowDimensions()

  return width / fontScale < MIN_REGULAR_WIDTH
}
