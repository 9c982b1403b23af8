import { useState, type ReactElement } from 'react'
import { useForm, useWatch } from 'react-hook-form'

import { TextField } from '@/components/form/TextField'
import { BottomSheet } from '@/components/overlays/BottomSheet'
import { OnlineButton } from '@/components/sync/OnlineButton'
import { Text } from '@/components/Text'
import { useGateways } from '@/context/GatewaysContext'
import { useSaveChecklist } from '@/hooks/useChecklists'
import { useConfirmDiscard } from '@/hooks/useConfirmDiscard'
import { useFormSubmit } from '@/hooks/useFormSubmit'
import { translate } from '@/lang/i18n'
import { checklistLimits } from '@/screens/checklists/itemValues'
import type { ChecklistItem, SavedChecklist } from '@/types/api'
import { showSuccessToast } from '@/utils/toast'
import { buildTextRules } from '@/utils/validation'

interface SaveChecklistSheetProps {
  items: ChecklistItem[]
  savedChecklists: SavedChecklist[]
  defaultName?: string
  onSaved: (checklistId: string) => void
  onClose: () => void
}

/** The server compares names in this form. */
const normalizeName = (name: string): string => name.trim().replace(/\s+/g, ' ').toLowerCase()

/** The name of a saved checklist updates it, and any other name creates one. */
export const SaveChecklistSheet = ({
  items,
  savedChecklists,
  defaultName = '',
  onSaved,
  onClose,
}: SaveChecklistSheetProps): ReactElement => {
  const { crypto } = useGateways()
  const confirmDiscard = useConfirmDiscard()
  const [newId] = useState(() => crypto.createId())
  const form = useForm({ defaultValues: { name: defaultName } })
  const { isDirty, isSubmitting } = form.formState
  const typedName = normalizeName(useWatch({ control: form.control, name: 'name' }))
  const replacedId = savedChecklists.find(({ name }) => normalizeName(name) === typedName)?.id

  const { submit } = useSaveChecklist({
    onSuccess: ({ id, name }) => {
      onSaved(id)
      onClose()
      showSuccessToast(translate('checklists.save.done'), name)
    },
  })
  const submitForm = useFormSubmit(form, ({ name }, reportFailure) =>
    submit({ id: replacedId ?? newId, name, items }, reportFailure),
  )

  const closeSheet = async (): Promise<void> => {
    if (!isDirty || (await confirmDiscard())) onClose()
  }

  return (
    <BottomSheet
      isVisible
      title={translate('checklists.save.title')}
      onClose={closeSheet}
      footer={
        <OnlineButton
          label={translate(`checklists.save.${replacedId ? 'update' : 'create'}`)}
          isLoading={isSubmitting}
          onPress={submitForm}
        />
      }
    >
      <Text tone="neutral">{translate('checklists.save.body', { count: items.length })}</Text>
      <TextField
        control={form.control}
        name="name"
        label={translate('checklists.save.name')}
        helperText={replacedId && translate('checklists.save.replaces')}
        rules={buildTextRules({
          requiredMessage: translate('checklists.save.nameRequired'),
          maxCharacters: checklistLimits.nameLength,
        })}
        autoCapitalize="sentences"
      />
    </BottomSheet>
  )
}
