import { hashKey } from '@tanstack/react-query'
import { useRef } from 'react'

import { useGateways } from '@/context/GatewaysContext'

export interface Submission {
  id: string
  revision: number
}

type SendSubmission = <Result>(
  values: unknown,
  sendRequest: (submission: Submission) => Promise<Result>,
) => Promise<Result>

/**
 * Returns a function that sends a form's `values`. Until one attempt succeeds, all have one `id`,
 * and a `revision` that rises when `values` change. After a lost response the server can then keep
 * one record, with the latest values.
 */
export const useSubmission = (): SendSubmission => {
  const { crypto } = useGateways()
  const attemptRef = useRef<Submission & { valuesHash: string }>(undefined)

  return async (values, sendRequest) => {
    const valuesHash = hashKey([values])
    const lastAttempt = attemptRef.current ?? { id: crypto.createId(), revision: 1, valuesHash }
    const submission = {
      id: lastAttempt.id,
      revision: lastAttempt.revision + (valuesHash === lastAttempt.valuesHash ? 0 : 1),
    }

    attemptRef.current = { ...submission, valuesHash }
    const result = await sendRequest(submission)
    attemptRef.current = undefined
    return result
  }
}
