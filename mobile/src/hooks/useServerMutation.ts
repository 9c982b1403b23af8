import { useMutation, type UseMutationOptions } from '@tanstack/react-query'
import { useEffect, useRef } from 'react'

import { useRetryToast, type FailureReporter } from '@/hooks/useRetryToast'
import { showSuccessToast } from '@/utils/toast'

/** `onSuccess` and `onError` do not run once the component has unmounted. */
export interface MutationCallbacks<Variables, Result = void> {
  /** Also runs when the toast's Retry succeeds, so navigate here and not after `submit`. */
  onSuccess?: (result: Result, variables: Variables) => void
  /** Return `true` when the screen has shown `error` itself, which suppresses the toast. */
  onError?: (error: unknown, variables: Variables) => boolean
  /** Shown as a toast, also after Retry and when the success unmounts the component. */
  successMessage?: string
}

export interface ServerMutation<Variables> {
  /**
   * Resolves with whether the request succeeded. It never rejects. The toast's Retry resends
   * `variables`, so a form passes the `reportFailure` of `useFormSubmit` instead.
   */
  submit: (variables: Variables, reportFailure?: FailureReporter) => Promise<boolean>
  isPending: boolean
}

/** A write that needs the server. A failure shows a toast, with Retry unless it was a refusal. */
export const useServerMutation = <Variables, Result>(
  mutationFn: (variables: Variables) => Promise<Result>,
  callbacks: MutationCallbacks<Variables, Result> = {},
  options?: Pick<UseMutationOptions, 'mutationKey' | 'scope'>,
): ServerMutation<Variables> => {
  const { mutateAsync, isPending } = useMutation({ ...options, mutationFn })
  const startAttempt = useRetryToast()
  const callbacksRef = useRef(callbacks)

  useEffect(() => {
    callbacksRef.current = callbacks
    return () => {
      callbacksRef.current = {}
    }
  })

  const submit = (
    variables: Variables,
    reportFailure = startAttempt(() => void submit(variables)),
  ): Promise<boolean> =>
    mutateAsync(variables).then(
      (result) => {
        if (callbacks.successMessage) showSuccessToast(callbacks.successMessage)
        callbacksRef.current.onSuccess?.(result, variables)
        return true
      },
      (error: unknown) => {
        const isShown = callbacksRef.current.onError?.(error, variables)
        if (!isShown) reportFailure(error)
        return false
      },
    )

  return { submit, isPending }
}
