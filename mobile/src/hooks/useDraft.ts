import { useEffect, useState } from 'react'

import { useSyncEngine } from '@/context/SessionContext'
import { getDraftName } from '@/offline/edits/drafts'
import { logRejection } from '@/utils/logger'

/** The unsent text of a composer on the record `recordId`. Each change is stored on the device. */
export const useDraft = (
  settlementId: string,
  recordId: string,
): [draft: string, saveDraft: (text: string) => void] => {
  const { storage } = useSyncEngine()
  const name = getDraftName(settlementId, recordId)
  const [draftsByName, setDraftsByName] = useState<Record<string, string | undefined>>({})

  useEffect(() => {
    // Text typed before the read has finished wins.
    void storage
      .read<string>(name)
      .then((entry) => setDraftsByName((drafts) => ({ [name]: entry?.value, ...drafts })))
  }, [storage, name])

  const saveDraft = (text: string): void => {
    setDraftsByName({ [name]: text })
    const write = text ? storage.write(name, text) : storage.remove([name])
    write.catch(logRejection('Saving a draft failed'))
  }

  return [draftsByName[name] ?? '', saveDraft]
}
