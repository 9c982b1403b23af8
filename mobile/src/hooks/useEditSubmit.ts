import { useEffect, useRef, useState } from 'react'

import type { EditAcceptance, EditListener, Refusal } from '@/offline/edits/types'

/** After this a form closes, and a refusal of its edit goes to the Not saved list. */
const RESPONSE_TIMEOUT_MS = 5000

interface EditSubmit<Row> {
  /**
   * The record that the form's changes are relative to: `record` as the form first showed it, so
   * that a concurrent change is a conflict. After a conflict it has the values that the user was told.
   */
  baseRecord: Row
  refusal?: Refusal
  /** `makeEdit` passes `listener` to one edit action. Resolves when the form can stop waiting. */
  submitEdit: (makeEdit: (listener: EditListener) => void) => Promise<void>
}

/**
 * Submits a form through the edit queue. `onAccepted` closes the form, once the edit is saved or has
 * to wait. If the server refuses the edit first, the form stays open and shows `refusal`.
 */
export const useEditSubmit = <Row extends object | undefined>(
  record: Row,
  onAccepted: (acceptance: EditAcceptance) => void,
): EditSubmit<Row> => {
  const [baseRecord, setBaseRecord] = useState(record)
  const [refusal, setRefusal] = useState<Refusal>()
  const stopWaitingRef = useRef<() => boolean>(undefined)

  useEffect(() => () => void stopWaitingRef.current?.(), [])

  const submitEdit: EditSubmit<Row>['submitEdit'] = (makeEdit) =>
    new Promise((resolve) => {
      let isWaiting = true

      /** Returns whether the form was still waiting. */
      const stopWaiting = (): boolean => {
        const wasWaiting = isWaiting
        isWaiting = false
        clearTimeout(timer)
        resolve()
        return wasWaiting
      }
      const acceptEdit = (acceptance: EditAcceptance): void => {
        if (stopWaiting()) onAccepted(acceptance)
      }
      const timer = setTimeout(() => acceptEdit({ isSaved: false }), RESPONSE_TIMEOUT_MS)

      stopWaitingRef.current = stopWaiting
      setRefusal(undefined)
      makeEdit({
        onAccepted: acceptEdit,
        onRefused: (newRefusal, currentValues) => {
          if (!stopWaiting()) return false
          setRefusal(newRefusal)
          setBaseRecord((row) => row && { ...row, ...currentValues })
          return true
        },
      })
    })

  return { baseRecord, refusal, submitEdit }
}
