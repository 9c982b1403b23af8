import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'

import { Button } from '@/components/buttons/Button'
import { FootNote } from '@/components/FootNote'
import { translate } from '@/lang/i18n'
import { CompletionButtons } from '@/screens/tasks/CompletionButtons'
import { useSyncText } from '@/screens/tasks/useSyncText'
import type { Task } from '@/types/api'

interface OwnTaskActionsProps {
  task: Task
  onRequestExtension: () => void
}

export const OwnTaskActions = ({ task, onRequestExtension }: OwnTaskActionsProps): ReactElement => {
  const syncText = useSyncText(task)
  const { extensionRequest, permissions } = task

  const extensionButton = permissions.canRequestExtension && !extensionRequest && (
    <Button
      variant="outlined"
      style={styles.button}
      label={translate('taskUpdates.extension.action')}
      onPress={onRequestExtension}
    />
  )

  return (
    <>
      {extensionRequest && (
        <FootNote
          icon="more-time"
          tone="warning"
          text={translate('taskUpdates.extension.ownHeading')}
        />
      )}
      {syncText && <FootNote icon="sync" text={syncText} />}
      <CompletionButtons task={task} leading={extensionButton} />
    </>
  )
}

const styles = StyleSheet.create({
  button: { flexGrow: 1 },
})
