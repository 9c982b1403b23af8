import type { ReactElement } from 'react'

import { translate } from '@/lang/i18n'
import type { RootScreenProps } from '@/navigation/types'
import { PermissionGuard } from '@/screens/settlements/PermissionGuard'
import { RescheduleForm } from '@/screens/settlements/reschedule/RescheduleForm'

export const MoveSettlementDateScreen = ({
  route,
}: RootScreenProps<'MoveSettlementDate'>): ReactElement => (
  <PermissionGuard
    settlementId={route.params.settlementId}
    permission="canReschedule"
    forbiddenTitle={translate('settlements.reschedule.forbiddenTitle')}
    forbiddenBody={translate('settlements.reschedule.forbiddenBody')}
  >
    {(settlement) => <RescheduleForm settlement={settlement} />}
  </PermissionGuard>
)
