import type { ReactElement } from 'react'

import { DocumentsIllustration } from '@/components/illustrations/DocumentsIllustration'
import { ScrollScreen } from '@/components/layout/ScrollScreen'
import { EmptyState } from '@/components/states/EmptyState'
import { useUser } from '@/context/SessionContext'
import { translate } from '@/lang/i18n'
import type { RootScreenProps } from '@/navigation/types'
import { RequestForm } from '@/screens/documents/request/RequestForm'
import { PermissionGuard } from '@/screens/settlements/PermissionGuard'
import type { Settlement } from '@/types/api'

export const RequestDocumentScreen = ({
  navigation,
  route,
}: RootScreenProps<'RequestDocument'>): ReactElement => {
  const user = useUser()

  const renderForm = (settlement: Settlement): ReactElement => {
    const otherMembers = settlement.members.filter(({ userId }) => userId !== user.id)
    const defaultAssignee = otherMembers.find(({ role }) => role === 'Buyer') ?? otherMembers[0]

    return defaultAssignee ? (
      <RequestForm
        settlement={settlement}
        otherMembers={otherMembers}
        defaultAssignee={defaultAssignee}
        refusalId={route.params.refusalId}
      />
    ) : (
      <ScrollScreen>
        <EmptyState
          illustration={<DocumentsIllustration />}
          title={translate('documents.request.noMembersTitle')}
          body={translate('documents.request.noMembersBody')}
          primaryAction={{
            icon: 'person-add',
            label: translate('documents.request.invite'),
            onPress: () => navigation.replace('Members', route.params),
          }}
        />
      </ScrollScreen>
    )
  }

  return (
    <PermissionGuard
      settlementId={route.params.settlementId}
      permission="canRequestDocument"
      forbiddenTitle={translate('documents.request.forbiddenTitle')}
      forbiddenBody={translate('documents.request.forbiddenBody')}
    >
      {renderForm}
    </PermissionGuard>
  )
}
