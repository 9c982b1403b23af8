import { useNavigation } from '@react-navigation/native'
import { useState } from 'react'
import { useForm, useWatch, type UseFormReturn } from 'react-hook-form'

import { useGateways } from '@/context/GatewaysContext'
import { useAddChecklist, useChecklistPreview, type PreviewState } from '@/hooks/useChecklists'
import { useDiscardGuard } from '@/hooks/useDiscardGuard'
import { useFormSubmit } from '@/hooks/useFormSubmit'
import { translate } from '@/lang/i18n'
import { buildDraftRows, type DraftRow } from '@/screens/checklists/draftRows'
import type { ChecklistDraft } from '@/screens/checklists/useChecklistDraft'
import { hasErrorCode } from '@/services/http/ApiError'
import type { ChecklistItem, ChecklistResult } from '@/types/api'
import { showSuccessToast, showToast } from '@/utils/toast'

const REFUSAL_CODES = ['EDIT_CONFLICT', 'ALREADY_SAVED'] as const

interface ChecklistFormState {
  form: UseFormReturn<{ contractDate: string }>
  hasContractDate: boolean
  preview: PreviewState
  rows: DraftRow[]
  /** Why the last attempt was refused. The preview has been requested again. */
  refusalCode?: (typeof REFUSAL_CODES)[number]
  submitForm: () => Promise<void>
}

const showResultToast = (
  { addedCount, excludedItems }: ChecklistResult,
  items: ChecklistItem[],
): void => {
  const title = translate('checklists.added', { count: addedCount })
  const [firstExcludedItem] = excludedItems
  if (!firstExcludedItem) return showSuccessToast(title)

  const body = translate('checklists.excluded', {
    count: excludedItems.length,
    title: items[firstExcludedItem.index]?.title,
  })
  showToast({ title, body, tone: 'warning', icon: 'warning' })
}

/** Previews `draft` for the form's contract date, and adds its ticked items. Success closes the screen. */
export const useChecklistForm = (
  settlementId: string,
  draft: ChecklistDraft,
): ChecklistFormState => {
  const navigation = useNavigation()
  const { crypto } = useGateways()
  const [id, setId] = useState(() => crypto.createId())
  const [refusalCode, setRefusalCode] = useState<ChecklistFormState['refusalCode']>()
  const releaseGuard = useDiscardGuard(draft.hasUnsavedChanges)

  const form = useForm({ defaultValues: { contractDate: '' } })
  const contractDate = useWatch({ control: form.control, name: 'contractDate' })
  const preview = useChecklistPreview(settlementId, { id, contractDate, items: draft.items })
  const rows = preview.data ? buildDraftRows(draft, preview.data) : []

  const { submit } = useAddChecklist(settlementId, {
    onSuccess: (result, { items }) => {
      releaseGuard()
      navigation.goBack()
      showResultToast(result, items)
    },
    onError: (error) => {
      const code = REFUSAL_CODES.find((candidate) => hasErrorCode(error, candidate))
      setRefusalCode(code)
      if (code === 'ALREADY_SAVED') setId(crypto.createId())
      if (code === 'EDIT_CONFLICT') void preview.refetch()
      return code !== undefined
    },
  })

  const submitForm = useFormSubmit(form, (_values, reportFailure) => {
    const items = rows.flatMap(({ item, isIncluded }) => (isIncluded ? item : []))
    // A toast's Retry can call this while the button is disabled.
    if (items.length === 0 || preview.isOutdated) return undefined

    return submit(
      { id, contractDate, items, expectedTargetDate: preview.data?.targetDate },
      reportFailure,
    )
  })

  return { form, hasContractDate: contractDate !== '', preview, rows, refusalCode, submitForm }
}
