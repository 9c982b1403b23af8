import { useNavigation } from '@react-navigation/native'
import type { ReactElement, ReactNode } from 'react'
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
  /** A secondary button, shown first in the row. */
  leading: ReactNode
}

export const CompletionButtons = ({ task, leading }: CompletionButtonsProps): ReactElement => {
  const navigation = useNavigation<RootNavigation>()
  const isOnline = useIsOnline()
  const { confirmCompletion, completeTask } = useTaskCompletion(task)
  const { id: requestId, settlementId } = task
  const isRequest = task.kind === 'DocumentRequest'

  return (
    <>
      {isRequest && <OfflineNote text={translate('documents.upload.offline')} />}
      <View style={styles.row}>
        {leading}
        {isRequest ? (
          <Button
            icon="upload"
            style={styles.button}
            label={translate('tasks.completion.upload')}
            disabled={!isOnline}
            onPress={() => navigation.navigate('UploadDocument', { settlementId, requestId })}
          />
        ) : (
          <Button
            icon="check"
            style={styles.button}
            label={translate('tasks.completion.markDone')}
            onPress={() => confirmCompletion(completeTask)}
          />
        )}
      </View>
    </>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1 },
})
