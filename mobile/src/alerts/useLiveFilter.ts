import { useEffect, useRef } from 'react'

import { useSyncEngine } from '@/context/SessionContext'
import { useStore } from '@/hooks/useStore'
import type { Notification } from '@/types/api'

/** Returns a predicate: whether a notification was created since the app was last opened. */
export const useLiveFilter = (): ((notification: Notification) => boolean) => {
  const isForeground = useStore(useSyncEngine().connection.isForeground)
  const openedAtRef = useRef(Infinity)

  useEffect(() => {
    if (isForeground) openedAtRef.current = Date.now()
  }, [isForeground])

  return ({ createdAt }) => Date.parse(createdAt) >= openedAtRef.current
}
