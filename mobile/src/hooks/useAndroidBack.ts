import { useEffect, useEffectEvent } from 'react'
import { BackHandler, Platform } from 'react-native'

/** Handles Android's back button while mounted. The component that mounted last takes priority. */
export const useAndroidBack = (onBack: () => void): void => {
  const handleBack = useEffectEvent(onBack)

  useEffect(() => {
    if (Platform.OS !== 'android') return undefined

    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      handleBack()

      return true
    })

    return () => subscription.remove()
  }, [])
}
