import { useEffect } from 'react'
import type { FieldValues, UseFormReturn } from 'react-hook-form'

import { useSyncEngine } from '@/context/SessionContext'
import type { Attempt, AttemptStore } from '@/hooks/useSubmission'
import { getDraftName } from '@/offline/edits/drafts'
import { logRejection } from '@/utils/logger'

interface FormDraft {
  /** For `useSubmission`, so that a restored draft resubmits under the same id. */
  attemptStore: AttemptStore
  removeDraft: () => void
}

/** Stores the form's values at each change, and restores them when it mounts. */
export const useFormDraft = <Values extends FieldValues>(
  { reset, subscribe }: UseFormReturn<Values>,
  settlementId: string,
  formName: string,
): FormDraft => {
  const { storage } = useSyncEngine()
  const name = getDraftName(settlementId, formName)
  const attemptName = `${name}:attempt`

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

  return {
    attemptStore: {
      read: async () => (await storage.read<Attempt>(attemptName))?.value,
      write: (attempt) =>
        storage.write(attemptName, attempt).catch(logRejection('Saving a draft failed')),
    },
    removeDraft: () =>
      void storage.remove([name, attemptName]).catch(logRejection('Removing a draft failed')),
  }
}
