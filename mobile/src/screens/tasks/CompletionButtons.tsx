import { useNavigation } from '@react-navigation/native'
import type { ReactElement } from 'react'

import { Button } from '@/components/buttons/Button'
import { Columns } from '@/components/layout/Columns'
import { OfflineNote } from '@/components/sync/OfflineNote'
import { useIsOnline } from '@/hooks/useIsOnline'
import { translate } from '@/lang/i18n'
import type { RootNavigation } from '@/navigation/types'
import { useTaskCompletion } from '@/screens/tasks/useTaskCompletion'
import type { Task } from '@/types/api'

interface CompletionButtonsProps {
  task: Task
}

export const CompletionButtons = ({ task }: CompletionButtonsProps): ReactElement => {
  const navigation = useNavigation<RootNavigation>()
  const isOnline = useIsOnline()
  const { completeTask } = useTaskCompletion(task)
  const { id: requestId, settlementId } = task

  if (task.kind !== 'DocumentRequest') {
    return (
      <Button icon="check" label={translate('tasks.completion.markDone')} onPress={completeTask} />
    )
  }

  return (
    <>
      <OfflineNote text={translate('tasks.completion.uploadOffline')} />
      <Columns>
        <Button
          variant="outlined"
          label={translate('tasks.completion.sentAnotherWay')}
          onPress={completeTask}
        />
        <Button
          icon="upload"
          label={translate('tasks.completion.upload')}
          disabled={!isOnline}
          onPress={() => navigation.navigate('UploadDocument', { settlementId, requestId })}
        />
      </Columns>
    </>
  )
}
