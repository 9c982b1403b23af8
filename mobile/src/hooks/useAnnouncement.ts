import { useEffect } from 'react'
import { AccessibilityInfo } from 'react-native'

/** Has a screen reader speak `message` each time it changes. `aria-live` works on Android only. */
export const useAnnouncement = (message: string | undefined): void => {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message)
  }, [message])
}
