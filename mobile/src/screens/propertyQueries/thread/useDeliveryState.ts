import { useSyncEngine } from '@/context/SessionContext'
import { useIsOnline } from '@/hooks/useIsOnline'
import { useStore } from '@/hooks/useStore'
import { translate } from '@/lang/i18n'

/** The state of any message in the edit queue. A failed one has no caption. */
export const useDeliveryState = (): { hasFailed: boolean; caption?: string } => {
  const isOnline = useIsOnline()
  const hasFailed = useStore(useSyncEngine().queue.failureCount) > 0 && isOnline
  const captionKey = isOnline ? 'propertyQueries.thread.sending' : 'propertyQueries.thread.waiting'

  return { hasFailed, caption: hasFailed ? undefined : translate(captionKey) }
}
