import { useEffect, useRef } from 'react'
import type { FieldValues, UseFormReturn } from 'react-hook-form'

import { useRetryToast, type FailureReporter } from '@/hooks/useRetryToast'

/**
 * Returns the submit handler of a form that writes to the server. `sendValues` must pass
 * `reportFailure` to the mutation's `submit`: the toast's Retry then validates and sends what the
 * form holds at that moment. The handler does nothing while a submission is in flight.
 */
export const useFormSubmit = <Values extends FieldValues>(
  form: Pick<UseFormReturn<Values>, 'handleSubmit'>,
  sendValues: (values: NoInfer<Values>, reportFailure: FailureReporter) => unknown,
): (() => Promise<void>) => {
  const startAttempt = useRetryToast()
  const sendValuesRef = useRef(sendValues)
  const isSubmittingRef = useRef(false)

  useEffect(() => {
    sendValuesRef.current = sendValues
  })

  const submitForm = async (): Promise<void> => {
    if (isSubmittingRef.current) return
    isSubmittingRef.current = true

    const reportFailure = startAttempt(() => void submitForm())
    try {
      await form.handleSubmit((values) => sendValuesRef.current(values, reportFailure))()
    } finally {
      isSubmittingRef.current = false
    }
  }

  return submitForm
}
