import { useNavigation } from '@react-navigation/native'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { Button } from '@/components/buttons/Button'
import { OfflineNote } from '@/components/sync/OfflineNote'
import { spacing } from '@/config/theme'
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
      <OfflineNote text={translate('documents.upload.offline')} />
      <View style={styles.row}>
        <Button
          variant="outlined"
          style={styles.button}
          label={translate('tasks.completion.sentAnotherWay')}
          onPress={completeTask}
        />
        <Button
          icon="upload"
          style={styles.button}
          label={translate('tasks.completion.upload')}
          disabled={!isOnline}
          onPress={() => navigation.navigate('UploadDocument', { settlementId, requestId })}
        />
      </View>
    </>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1 },
})
