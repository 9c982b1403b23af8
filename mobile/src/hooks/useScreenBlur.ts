import { NavigationContext } from '@react-navigation/native'
import { useContext, useEffect, useEffectEvent } from 'react'

/** Calls `onBlur` when the enclosing screen loses focus. Outside a screen it is never called. */
export const useScreenBlur = (onBlur: () => void): void => {
  const navigation = useContext(NavigationContext)
  const handleBlur = useEffectEvent(onBlur)

  useEffect(() => navigation?.addListener('blur', () => handleBlur()), [navigation])
}
