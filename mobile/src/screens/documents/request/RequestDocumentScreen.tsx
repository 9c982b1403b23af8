import type { ReactElement } from 'react'

import { translate } from '@/lang/i18n'
import type { RootScreenProps } from '@/navigation/types'
import { RequestForm } from '@/screens/documents/request/RequestForm'
import { PermissionGuard } from '@/screens/settlements/PermissionGuard'

export const RequestDocumentScreen = ({
  route,
}: RootScreenProps<'RequestDocument'>): ReactElement => (
  <PermissionGuard
    settlementId={route.params.settlementId}
    permission="canRequestDocument"
    forbiddenTitle={translate('documents.request.forbiddenTitle')}
    forbiddenBody={translate('documents.request.forbiddenBody')}
  >
    {(settlement) => <RequestForm settlement={settlement} refusalId={route.params.refusalId} />}
  </PermissionGuard>
)
