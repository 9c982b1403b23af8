import { useNavigation, usePreventRemove } from '@react-navigation/native'
import { useCallback, useRef } from 'react'

import { useConfirmDiscard } from '@/hooks/useConfirmDiscard'

/**
 * Asks before the user leaves the screen while `isDirty` is true. A `RESET` action is the app's own,
 * such as after losing access to a settlement, and is never blocked.
 *
 * Returns a function that disables the guard. Call it before navigating away after a save.
 */
export const useDiscardGuard = (isDirty: boolean, onDiscard?: () => void): (() => void) => {
  const navigation = useNavigation()
  const confirmDiscard = useConfirmDiscard()
  const isReleasedRef = useRef(false)

  usePreventRemove(isDirty, async ({ data: { action } }) => {
    if (isReleasedRef.current || action.type === 'RESET') return navigation.dispatch(action)
    if (!(await confirmDiscard())) return

    onDiscard?.()
    navigation.dispatch(action)
  })

  return useCallback(() => {
    isReleasedRef.current = true
  }, [])
}
