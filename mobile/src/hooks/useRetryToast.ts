import { NavigationContext } from '@react-navigation/native'
import { useContext, useEffect, useRef } from 'react'

import { useScreenBlur } from '@/hooks/useScreenBlur'
import { showErrorToast } from '@/utils/errorToast'
import { hideToastWithAction } from '@/utils/toast'

export type FailureReporter = (error: unknown) => void

/**
 * Returns a function to call at the start of each attempt at a write. It hides the previous
 * attempt's Retry toast, and returns the reporter for this attempt's failure. Retry is offered only
 * while the calling component is mounted and its screen is focused.
 */
export const useRetryToast = (): ((onRetry: () => void) => FailureReporter) => {
  const navigation = useContext(NavigationContext)
  const isMountedRef = useRef(false)
  const offeredRetryRef = useRef<() => void>(undefined)

  useScreenBlur(() => hideToastWithAction(offeredRetryRef.current))

  useEffect(() => {
    isMountedRef.current = true
    return () => {
      isMountedRef.current = false
      hideToastWithAction(offeredRetryRef.current)
    }
  }, [])

  return (onRetry) => {
    hideToastWithAction(offeredRetryRef.current)

    return (error) => {
      const canRetry = isMountedRef.current && (navigation?.isFocused() ?? true)
      offeredRetryRef.current = canRetry ? onRetry : undefined
      showErrorToast(error, offeredRetryRef.current)
    }
  }
}
