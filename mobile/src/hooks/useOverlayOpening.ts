import { useEffect, useLayoutEffect } from 'react'
import { Keyboard } from 'react-native'

import { blockRecentTap } from '@/utils/tapGuard'
import { hideAllToasts, registerOpenForm } from '@/utils/toast'

/** When a sheet or dialog mounts, closes what would cover it and blocks a double tap on it. */
export const useOverlayOpening = (): void => {
  useLayoutEffect(() => blockRecentTap(), [])

  useEffect(() => {
    Keyboard.dismiss()
    hideAllToasts()
    return registerOpenForm()
  }, [])
}
