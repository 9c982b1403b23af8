import { AppState } from 'react-native'

/** While this is true, Android runs no JavaScript timers. */
export const isInBackground = (): boolean => AppState.currentState === 'background'
