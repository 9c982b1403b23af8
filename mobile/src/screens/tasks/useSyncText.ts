import { useSyncEngine } from '@/context/SessionContext'
import { useIsOnline } from '@/hooks/useIsOnline'
import { useStore } from '@/hooks/useStore'
import { translate } from '@/lang/i18n'
import type { Syncable } from '@/offline/edits/types'

/** Returns `undefined` during a normal request too, so that the mark does not flash on each edit. */
export const useSyncText = (row: Syncable<{ id: string; done?: boolean }>): string | undefined => {
  const isOnline = useIsOnline()
  const failureCount = useStore(useSyncEngine().queue.failureCount)

  if (!row.isWaitingToSync) return undefined
  if (!isOnline) return translate(row.done ? 'tasks.row.doneOffline' : 'tasks.row.changedOffline')
  return failureCount > 0 ? translate('tasks.row.waitingToSync') : undefined
}
