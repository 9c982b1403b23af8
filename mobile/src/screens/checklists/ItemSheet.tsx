import type { ReactElement } from 'react'
import { FormProvider, useController, useForm } from 'react-hook-form'
import { StyleSheet, View } from 'react-native'

import { Button } from '@/components/buttons/Button'
import { FilterChips } from '@/components/form/FilterChips'
import { SelectField } from '@/components/form/SelectField'
import { BottomSheet } from '@/components/overlays/BottomSheet'
import { spacing } from '@/config/theme'
import { useConfirmDiscard } from '@/hooks/useConfirmDiscard'
import { translate } from '@/lang/i18n'
import { DueRuleFields } from '@/screens/checklists/DueRuleFields'
import { toChecklistItem, toItemValues } from '@/screens/checklists/itemValues'
import { TaskItemFields } from '@/screens/checklists/TaskItemFields'
import type { ChecklistItem, ChecklistItemKind, Settlement } from '@/types/api'
import { listKeys } from '@/utils/listKeys'

interface ItemSheetProps {
  title: string
  settlement: Settlement
  item: ChecklistItem
  /** Not called if nothing was changed. */
  onChange: (item: ChecklistItem) => void
  onClose: () => void
}

/** The kinds that the user may create in this settlement, and `currentKind`. */
const listKinds = (
  { permissions, stages }: Settlement,
  currentKind: ChecklistItemKind,
): ChecklistItemKind[] => {
  const isPermitted = {
    General: permissions.canCreateTask,
    DocumentRequest: permissions.canRequestDocument,
    Inspection: permissions.canCreateInspection,
    StageDate: stages.some((stage) => stage.permissions.canSetDueDate),
  }
  return listKeys(isPermitted).filter((kind) => isPermitted[kind] || kind === currentKind)
}

export const ItemSheet = ({
  title,
  settlement,
  item,
  onChange,
  onClose,
}: ItemSheetProps): ReactElement => {
  const confirmDiscard = useConfirmDiscard()
  const form = useForm({ defaultValues: toItemValues(item) })
  const { isDirty } = form.formState
  const kindField = useController({ control: form.control, name: 'kind' }).field
  const kinds = listKinds(settlement, item.kind)

  const submitForm = form.handleSubmit((values) => {
    if (isDirty) onChange(toChecklistItem(values, settlement.stages))
    onClose()
  })

  const closeSheet = async (): Promise<void> => {
    if (!isDirty || (await confirmDiscard())) onClose()
  }

  return (
    <BottomSheet
      isVisible
      title={title}
      onClose={closeSheet}
      footer={<Button label={translate('checklists.item.submit')} onPress={submitForm} />}
    >
      <FormProvider {...form}>
        <View style={styles.kinds}>
          <FilterChips
            options={kinds.map((value) => ({
              value,
              label: translate(`checklists.kinds.${value}`),
            }))}
            value={kindField.value}
            onChange={kindField.onChange}
          />
        </View>
        {kindField.value === 'StageDate' ? (
          <>
            <SelectField
              control={form.control}
              name="stageKey"
              label={translate('checklists.item.stage')}
              rules={{ required: translate('checklists.item.stageRequired') }}
              options={settlement.stages.map(({ key, label }) => ({ value: key, label }))}
            />
            <DueRuleFields />
          </>
        ) : (
          <TaskItemFields settlement={settlement} />
        )}
      </FormProvider>
    </BottomSheet>
  )
}

const styles = StyleSheet.create({
  // Offsets the chips' negative margin, which the sheet's scroll view would clip.
  kinds: { paddingTop: spacing.xs },
})
