import { useState, type ReactElement } from 'react'

import { PickerInput } from '@/components/form/PickerInput'
import { OptionSheet } from '@/components/overlays/OptionSheet'
import { useConfirmDiscard } from '@/hooks/useConfirmDiscard'
import { translate } from '@/lang/i18n'
import { STARTER_ID, type ChecklistDraft } from '@/screens/checklists/useChecklistDraft'
import type { ChecklistList, Role } from '@/types/api'

interface ChecklistPickerProps {
  checklists: ChecklistList
  role: Role
  draft: ChecklistDraft
  onChange: (checklistId: string) => void
}

/** Asks before another checklist replaces a draft with unsaved changes. */
export const ChecklistPicker = ({
  checklists: { starterItems, savedChecklists },
  role,
  draft,
  onChange,
}: ChecklistPickerProps): ReactElement => {
  const confirmDiscard = useConfirmDiscard()
  const [isOpen, setIsOpen] = useState(false)
  const label = translate('checklists.checklist')
  const options = [
    ...savedChecklists.map(({ id, name, items }) => ({
      value: id,
      label: name,
      subtitle: translate('checklists.savedSummary', { count: items.length }),
    })),
    {
      value: STARTER_ID,
      label: translate('checklists.starter', { role: translate(`common.roles.${role}`) }),
      subtitle: translate('checklists.starterSummary', { count: starterItems.length }),
    },
  ]

  const selectChecklist = async (checklistId: string): Promise<void> => {
    if (checklistId === draft.checklistId) return
    if (!draft.hasUnsavedChanges || (await confirmDiscard())) onChange(checklistId)
  }

  return (
    <>
      <PickerInput
        label={label}
        icon="expand-more"
        valueText={options.find(({ value }) => value === draft.checklistId)?.label ?? ''}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        isVisible={isOpen}
        title={label}
        options={options}
        value={draft.checklistId}
        onChange={selectChecklist}
        onClose={() => setIsOpen(false)}
      />
    </>
  )
}
