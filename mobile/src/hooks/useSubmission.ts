import { hashKey } from '@tanstack/react-query'
import type { AxiosInstance } from 'axios'
import { useRef } from 'react'

import { useGateways } from '@/context/GatewaysContext'
import { useHttp } from '@/context/SessionContext'

export interface Submission {
  id: string
  revision: number
}

export interface Attempt extends Submission {
  valuesHash: string
}

/** Keeps the last attempt across a restart, for a form whose draft is restored. */
export interface AttemptStore {
  read(): Promise<Attempt | undefined>
  write(attempt: Attempt): Promise<unknown>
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
export const useSubmission = (attemptStore?: AttemptStore): SendSubmission => {
  const { crypto } = useGateways()
  const attemptRef = useRef<Attempt>(undefined)

  return async (values, sendRequest) => {
    const valuesHash = hashKey([values])
    attemptRef.current ??= await attemptStore?.read()
    const lastAttempt = attemptRef.current ?? { id: crypto.createId(), revision: 1, valuesHash }
    const submission = {
      id: lastAttempt.id,
      revision: lastAttempt.revision + (valuesHash === lastAttempt.valuesHash ? 0 : 1),
    }

    attemptRef.current = { ...submission, valuesHash }
    await attemptStore?.write(attemptRef.current)
    const result = await sendRequest(submission)
    attemptRef.current = undefined
    return result
  }
}

/** Like `useSubmission`, for a request that sets a password. It adds the fields to `body`. */
export const usePasswordSubmission = <Body extends { submissionId?: string }, Result>(
  sendRequest: (http: AxiosInstance, body: Body) => Promise<Result>,
): ((body: Body) => Promise<Result>) => {
  const http = useHttp()
  const sendSubmission = useSubmission()

  return (body) =>
    sendSubmission(body, ({ id, revision }) =>
      sendRequest(http, { ...body, submissionId: id, revision }),
    )
}
