import type { ReactElement } from 'react'

import { TextButton } from '@/components/buttons/TextButton'
import { useUser } from '@/context/SessionContext'
import { useOpenTasks } from '@/hooks/useTasks'
import { translate } from '@/lang/i18n'
import { RequestNotice } from '@/screens/documents/vault/RequestNotice'

interface OpenRequestsProps {
  settlementId: string
  onOpenTasks: () => void
}

/** More would push the documents off the screen. */
const MAX_REQUEST_COUNT = 3

/** Lists the user's own requests first, then those made of others, each group by due time. */
export const OpenRequests = ({ settlementId, onOpenTasks }: OpenRequestsProps): ReactElement => {
  const user = useUser()
  const { data: tasks = [] } = useOpenTasks(settlementId)
  const requests = tasks.filter(({ kind }) => kind === 'DocumentRequest')
  const orderedRequests = [
    ...requests.filter(({ assigneeId }) => assigneeId === user.id),
    ...requests.filter(({ assigneeId }) => assigneeId !== user.id),
  ]
  const hiddenCount = requests.length - MAX_REQUEST_COUNT

  return (
    <>
      {orderedRequests.slice(0, MAX_REQUEST_COUNT).map((request) => (
        <RequestNotice key={request.id} request={request} />
      ))}
      {hiddenCount > 0 && (
        <TextButton
          label={translate('documents.vault.moreRequests', { count: hiddenCount })}
          onPress={onOpenTasks}
        />
      )}
    </>
  )
}
