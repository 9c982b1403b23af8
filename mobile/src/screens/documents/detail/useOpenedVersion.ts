import { useState } from 'react'

import { useUser } from '@/context/SessionContext'
import type { DocumentView } from '@/offline/cache/types'

interface OpenedVersion {
  version: number
  openNewestVersion: () => void
}

/**
 * Tracks the version that the reviewer is judging. It does not follow another member's upload,
 * because a live update would then turn a verdict on one file into a verdict on an unseen one.
 */
export const useOpenedVersion = (
  document: DocumentView,
  isFetchingOnMount: boolean,
): OpenedVersion => {
  const user = useUser()
  const [openedVersion, setOpenedVersion] = useState<number>()
  // A cached version that already has its verdict is not the one that the reviewer came to judge.
  const isProvisional = isFetchingOnMount && document.status !== 'UnderReview'
  if (openedVersion === undefined && !isProvisional) setOpenedVersion(document.version)

  const ownVersion = document.versions?.find(({ uploader }) => uploader.id === user.id)?.version

  return {
    version: Math.max(openedVersion ?? document.version, ownVersion ?? 0),
    openNewestVersion: () => setOpenedVersion(document.version),
  }
}
