import type { ReactElement } from 'react'

import { translate } from '@/lang/i18n'
import type { RootScreenProps } from '@/navigation/types'
import { EditSettlementForm } from '@/screens/settlements/form/EditSettlementForm'
import { PermissionGuard } from '@/screens/settlements/PermissionGuard'

export const EditSettlementScreen = ({
  route,
}: RootScreenProps<'EditSettlement'>): ReactElement => (
  <PermissionGuard
    settlementId={route.params.settlementId}
    permission="canEdit"
    forbiddenTitle={translate('settlements.edit.forbiddenTitle')}
    forbiddenBody={translate('settlements.edit.forbiddenBody')}
  >
    {(settlement) => <EditSettlementForm settlement={settlement} />}
  </PermissionGuard>
)
