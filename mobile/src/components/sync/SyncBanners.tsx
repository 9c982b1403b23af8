import { useIsFocused } from '@react-navigation/native'
import type { ReactElement } from 'react'

import { FailedEditBanner } from '@/components/sync/FailedEditBanner'
import { NoticeBanner } from '@/components/sync/NoticeBanner'
import { OfflineBanner } from '@/components/sync/OfflineBanner'
import { useSyncEngine } from '@/context/SessionContext'
import { useIsOnline } from '@/hooks/useIsOnline'
import { useStore } from '@/hooks/useStore'

const MIN_FAILURE_COUNT_TO_DISCARD = 3

export const SyncBanners = (): ReactElement => {
  const isOnline = useIsOnline()
  const engine = useSyncEngine()
  const edits = useStore(engine.queue.edits)
  const isFocused = useIsFocused()
  const [notice] = useStore(engine.notices)
  const failureCount = useStore(engine.queue.failureCount)
  const failedEdit = failureCount > 0 ? edits[0] : undefined

  return (
    <>
      {!isOnline && <OfflineBanner pendingCount={edits.length} />}
      {failedEdit && (
        <FailedEditBanner
          edit={failedEdit}
          canDiscard={failureCount >= MIN_FAILURE_COUNT_TO_DISCARD}
        />
      )}
      {notice && isFocused && (
        <NoticeBanner notice={notice} onDismiss={() => engine.dismissFirstNotice()} />
      )}
    </>
  )
}
