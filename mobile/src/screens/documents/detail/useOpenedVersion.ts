import { useState } from 'react'

import { useUser } from '@/context/SessionContext'
import type { DocumentView } from '@/hooks/useDocuments'

interface OpenedVersion {
  version: number
  openNewestVersion: () => void
}

/**
 * Tracks the version that the reviewer is judging. It does not follow another member's upload,
 * because a live update would then turn a verdict on one file into a verdict on an unseen one.
 */
export const useOpenedVersion = (document: DocumentView): OpenedVersion => {
  const user = useUser()
  const [openedVersion, setOpenedVersion] = useState(document.version)
  const ownVersion = document.versions?.find(({ uploader }) => uploader.id === user.id)?.version

  return {
    version: Math.max(openedVersion, ownVersion ?? 0),
    openNewestVersion: () => setOpenedVersion(document.version),
  }
}
