import { useEffect, useState } from 'react'
import { Keyboard } from 'react-native'

/** Changes as the keyboard starts to move on iOS. Android emits only the `Did` events. */
export const useIsKeyboardVisible = (): boolean => {
  const [isVisible, setIsVisible] = useState(false)

  useEffect(() => {
    const subscriptions = [
      Keyboard.addListener('keyboardWillShow', () => setIsVisible(true)),
      Keyboard.addListener('keyboardDidShow', () => setIsVisible(true)),
      Keyboard.addListener('keyboardWillHide', () => setIsVisible(false)),
      Keyboard.addListener('keyboardDidHide', () => setIsVisible(false)),
    ]
    return () => subscriptions.forEach((subscription) => subscription.remove())
  }, [])

  return isVisible
}
