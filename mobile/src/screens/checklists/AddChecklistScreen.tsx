import type { ReactElement } from 'react'

import { QueryScreen } from '@/components/sync/QueryScreen'
import { useChecklists } from '@/hooks/useChecklists'
import { useSettlement } from '@/hooks/useSettlements'
import { translate } from '@/lang/i18n'
import type { RootScreenProps } from '@/navigation/types'
import { ChecklistForm } from '@/screens/checklists/ChecklistForm'
import { PermissionGuard } from '@/screens/settlements/PermissionGuard'

export const AddChecklistScreen = ({ route }: RootScreenProps<'AddChecklist'>): ReactElement => {
  const { settlementId } = route.params
  const query = useChecklists(useSettlement(settlementId).data?.role)

  return (
    <PermissionGuard
      settlementId={settlementId}
      permission="canCreateTask"
      forbiddenTitle={translate('checklists.forbiddenTitle')}
      forbiddenBody={translate('checklists.forbiddenBody')}
    >
      {(settlement) => (
        <QueryScreen query={query}>
          {(checklists) => <ChecklistForm settlement={settlement} checklists={checklists} />}
        </QueryScreen>
      )}
    </PermissionGuard>
  )
}
