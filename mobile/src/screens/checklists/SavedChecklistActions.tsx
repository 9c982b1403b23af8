import { useState, type ReactElement } from 'react'

import { Button } from '@/components/buttons/Button'
import { useConfirm } from '@/context/ConfirmContext'
import { useDeleteChecklist } from '@/hooks/useChecklists'
import { useIsOnline } from '@/hooks/useIsOnline'
import { translate } from '@/lang/i18n'
import { listItemsToSave } from '@/screens/checklists/draftRows'
import { SaveChecklistSheet } from '@/screens/checklists/SaveChecklistSheet'
import type { ChecklistDraft } from '@/screens/checklists/useChecklistDraft'
import type { SavedChecklist } from '@/types/api'
import { showSuccessToast } from '@/utils/toast'

interface SavedChecklistActionsProps {
  draft: ChecklistDraft
  savedChecklists: SavedChecklist[]
  onSaved: (checklistId: string) => void
  onDeleted: () => void
}

export const SavedChecklistActions = ({
  draft,
  savedChecklists,
  onSaved,
  onDeleted,
}: SavedChecklistActionsProps): ReactElement => {
  const confirm = useConfirm()
  const isOnline = useIsOnline()
  const [isSheetOpen, setIsSheetOpen] = useState(false)
  const savedChecklist = savedChecklists.find(({ id }) => id === draft.checklistId)
  const items = listItemsToSave(draft)

  const deletion = useDeleteChecklist({
    onSuccess: () => {
      onDeleted()
      showSuccessToast(translate('checklists.delete.done'))
    },
  })

  const confirmDeletion = async ({ id, name }: SavedChecklist): Promise<void> => {
    const isConfirmed = await confirm({
      title: translate('checklists.delete.title', { name }),
      body: translate('checklists.delete.body'),
      confirmLabel: translate('checklists.delete.confirm'),
      isDestructive: true,
    })
    if (isConfirmed) await deletion.submit(id)
  }

  return (
    <>
      <Button
        variant="outlined"
        icon="bookmark-border"
        label={translate('checklists.save.title')}
        disabled={items.length === 0}
        onPress={() => setIsSheetOpen(true)}
      />
      {savedChecklist && (
        <Button
          variant="dangerOutlined"
          icon="delete-outline"
          label={translate('checklists.delete.action')}
          disabled={!isOnline}
          isLoading={deletion.isPending}
          onPress={() => confirmDeletion(savedChecklist)}
        />
      )}
      {isSheetOpen && (
        <SaveChecklistSheet
          items={items}
          savedChecklists={savedChecklists}
          defaultName={savedChecklist?.name}
          onSaved={onSaved}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  )
}
