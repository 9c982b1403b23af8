import { useNavigation } from '@react-navigation/native'
import type { ReactElement } from 'react'

import { useNow } from '@/context/ClockContext'
import { useSettlement } from '@/hooks/useSettlements'
import { translate } from '@/lang/i18n'
import type { RootNavigation } from '@/navigation/types'
import { formatValues } from '@/offline/edits/describeRefusal'
import type { CreateTaskEdit } from '@/offline/edits/types'
import { RefusalCard } from '@/screens/notSaved/RefusalCard'
import type { RefusedEditProps } from '@/screens/notSaved/types'

const TEXT_FIELDS = ['title', 'description', 'location'] as const

export const RefusedNewTaskCard = ({
  refusal,
  edit: { settlementId, task },
}: RefusedEditProps<CreateTaskEdit>): ReactElement => {
  const navigation = useNavigation<RootNavigation>()
  const canCreateTask = useSettlement(settlementId).data?.permissions.canCreateTask
  const routeName = task.kind === 'DocumentRequest' ? 'RequestDocument' : 'TaskForm'
  const filledFields = TEXT_FIELDS.filter((field) => task[field])
  const editAction = {
    label: translate('notSaved.actions.edit'),
    onPress: () => navigation.navigate(routeName, { settlementId, refusalId: refusal.id }),
  }

  return (
    <RefusalCard
      refusal={refusal}
      icon="task-alt"
      title={translate(`notSaved.items.${task.kind}`)}
      refusedValue={formatValues(task, filledFields, useNow())}
      saveAction={canCreateTask ? editAction : undefined}
    />
  )
}
