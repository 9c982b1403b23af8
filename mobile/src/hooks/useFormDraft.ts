import { useEffect } from 'react'
import type { FieldValues, UseFormReturn } from 'react-hook-form'

import { useSyncEngine } from '@/context/SessionContext'
import { getDraftName } from '@/offline/edits/drafts'
import { logRejection } from '@/utils/logger'

/**
 * Stores the form's values at each change, and restores them when it mounts. Returns a function
 * that removes the draft.
 */
export const useFormDraft = <Values extends FieldValues>(
  { reset, subscribe }: UseFormReturn<Values>,
  settlementId: string,
  formName: string,
): (() => void) => {
  const { storage } = useSyncEngine()
  const name = getDraftName(settlementId, formName)

  useEffect(() => {
    let hasInput = false
    void storage.read<Values>(name).then((entry) => {
      if (entry && !hasInput) reset(entry.value, { keepDefaultValues: true })
    })

    return subscribe({
      formState: { values: true },
      callback: ({ type, values }) => {
        if (type !== 'change') return
        hasInput = true
        storage.write(name, values).catch(logRejection('Saving a draft failed'))
      },
    })
  }, [storage, name, reset, subscribe])

  return () => void storage.remove([name]).catch(logRejection('Removing a draft failed'))
}
