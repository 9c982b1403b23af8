import { useEffect } from 'react'
import type { FieldValues, UseFormReturn } from 'react-hook-form'

import { hideToast } from '@/utils/toast'

/**
 * Hides the toast when a submitted form is edited. Its Retry resends the submitted values, which
 * could share a document with a role that the user has switched off since.
 */
export const useHideToastOnEdit = <Values extends FieldValues>({
  subscribe,
  formState: { isSubmitted },
}: UseFormReturn<Values>): void => {
  useEffect(() => {
    if (!isSubmitted) return undefined

    return subscribe({ formState: { values: true }, callback: hideToast })
  }, [isSubmitted, subscribe])
}
