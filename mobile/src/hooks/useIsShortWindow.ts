import { useWindowDimensions } from 'react-native'

const SHORT_WINDOW_HEIGHT = 700

/** Whether a form must shrink its introduction to fit without scrolling. */
export const useIsShortWindow = (): boolean => useWindowDimensions().height < SHORT_WINDOW_HEIGHT
