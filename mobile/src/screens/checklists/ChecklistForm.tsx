import { useFocusEffect } from '@react-navigation/native'
import type { ReactElement } from 'react'

import { DateField } from '@/components/form/DateField'
import { Columns } from '@/components/layout/Columns'
import { Screen } from '@/components/layout/Screen'
import { ScreenFooter } from '@/components/layout/ScreenFooter'
import { ConflictNotice } from '@/components/sync/ConflictNotice'
import { OnlineButton } from '@/components/sync/OnlineButton'
import { translate } from '@/lang/i18n'
import { ChecklistItemList } from '@/screens/checklists/ChecklistItemList'
import { ChecklistPicker } from '@/screens/checklists/ChecklistPicker'
import { CountingNotice } from '@/screens/checklists/CountingNotice'
import { PreviewFallback } from '@/screens/checklists/PreviewFallback'
import { SavedChecklistActions } from '@/screens/checklists/SavedChecklistActions'
import { STARTER_ID, useChecklistDraft } from '@/screens/checklists/useChecklistDraft'
import { useChecklistForm } from '@/screens/checklists/useChecklistForm'
import type { ChecklistList, Settlement } from '@/types/api'
import { registerOpenForm } from '@/utils/toast'

interface ChecklistFormProps {
  settlement: Settlement
  checklists: ChecklistList
}

export const ChecklistForm = ({ settlement, checklists }: ChecklistFormProps): ReactElement => {
  const { draft, loadChecklist, setItem, setSelected, markSaved } = useChecklistDraft(checklists)
  const { form, hasContractDate, preview, rows, refusalCode, submitForm } = useChecklistForm(
    settlement.id,
    draft,
  )
  const includedCount = rows.filter(({ isIncluded }) => isIncluded).length
  useFocusEffect(registerOpenForm)

  return (
    <Screen>
      <ChecklistItemList
        settlement={settlement}
        items={draft.items}
        rows={rows}
        targetDate={preview.data?.targetDate ?? settlement.targetDate}
        onSelect={setSelected}
        onItemChange={setItem}
        header={
          <>
            <Columns>
              <ChecklistPicker
                checklists={checklists}
                role={settlement.role}
                draft={draft}
                onChange={loadChecklist}
              />
              <DateField
                control={form.control}
                name="contractDate"
                isNarrow
                label={translate('checklists.contractDate')}
                rules={{ required: translate('checklists.contractDateRequired') }}
              />
            </Columns>
            {preview.data && (
              <CountingNotice
                holidayRegion={settlement.holidayRegion}
                skippedHolidays={preview.data.skippedHolidays}
              />
            )}
          </>
        }
        empty={<PreviewFallback hasContractDate={hasContractDate} query={preview} />}
        footer={
          preview.data && (
            <SavedChecklistActions
              draft={draft}
              savedChecklists={checklists.savedChecklists}
              onSaved={markSaved}
              onDeleted={() => loadChecklist(STARTER_ID)}
            />
          )
        }
      />
      <ScreenFooter>
        {refusalCode && (
          <ConflictNotice
            title={translate(`checklists.refusals.${refusalCode}.title`)}
            body={translate(`checklists.refusals.${refusalCode}.body`)}
          />
        )}
        <OnlineButton
          label={
            preview.data
              ? translate('checklists.submit', { count: includedCount })
              : translate('checklists.submitWithoutCount')
          }
          disabled={hasContractDate && (includedCount === 0 || preview.isOutdated)}
          isLoading={form.formState.isSubmitting}
          onPress={submitForm}
        />
      </ScreenFooter>
    </Screen>
  )
}
