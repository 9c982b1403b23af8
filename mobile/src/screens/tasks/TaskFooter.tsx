import { useState, type ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { Button } from '@/components/buttons/Button'
import { IconButton } from '@/components/buttons/IconButton'
import { ActionFooter } from '@/components/layout/ActionFooter'
import { ScreenFooter } from '@/components/layout/ScreenFooter'
import { FootNote } from '@/components/FootNote'
import { spacing } from '@/config/theme'
import { useDraft } from '@/hooks/useDraft'
import { useEditActions } from '@/hooks/useEdits'
import { useIsCompactLayout } from '@/hooks/useIsCompactLayout'
import { translate } from '@/lang/i18n'
import { MessageComposer } from '@/screens/propertyQueries/thread/MessageComposer'
import { CompletionButtons } from '@/screens/tasks/CompletionButtons'
import { describeVisibility } from '@/screens/tasks/describeTask'
import type { Task } from '@/types/api'

interface TaskFooterProps {
  task: Task
  /** Called when the composer opens, and when it sends. */
  onShowUpdates: () => void
}

/** The task's actions, which the comment composer replaces while it is open. */
export const TaskFooter = ({ task, onShowUpdates }: TaskFooterProps): ReactElement | null => {
  const isCompact = useIsCompactLayout()
  const { sendMessage } = useEditActions()
  const [draft, saveDraft] = useDraft(task.settlementId, task.id)
  const [isOpenedByUser, setIsOpenedByUser] = useState<boolean>()
  const isComposerOpen = isOpenedByUser ?? draft !== ''
  const { canComment } = task.permissions

  const openComposer = (): void => {
    setIsOpenedByUser(true)
    onShowUpdates()
  }

  const changeDraft = (text: string): void => {
    setIsOpenedByUser(true)
    saveDraft(text)
  }

  const sendDraft = (body: string): void => {
    sendMessage('createTaskComment', task, body)
    saveDraft('')
    setIsOpenedByUser(false)
    onShowUpdates()
  }

  if (isComposerOpen) {
    return (
      <ScreenFooter>
        <View style={styles.composerHeader}>
          <View style={styles.visibility}>
            <FootNote {...describeVisibility(task)} />
          </View>
          <IconButton
            icon="close"
            tone="neutral"
            label={translate('taskUpdates.comments.close')}
            onPress={() => setIsOpenedByUser(false)}
          />
        </View>
        <MessageComposer
          label={translate('taskUpdates.comments.placeholder')}
          text={draft}
          canSend={canComment}
          autoFocus={isOpenedByUser}
          onChange={changeDraft}
          onSend={sendDraft}
        />
      </ScreenFooter>
    )
  }
  if (!canComment) return null

  const commentButton = (
    <Button
      variant="outlined"
      icon={isCompact ? undefined : 'chat-bubble-outline'}
      style={styles.button}
      label={translate('taskUpdates.comments.add')}
      onPress={openComposer}
    />
  )

  return (
    <ActionFooter>
      {task.done ? commentButton : <CompletionButtons task={task} leading={commentButton} />}
    </ActionFooter>
  )
}

const styles = StyleSheet.create({
  // The close button's touch target extends into the surrounding gaps.
  composerHeader: { flexDirection: 'row', alignItems: 'center', marginVertical: -spacing.sm },
  visibility: { flex: 1 },
  button: { flexGrow: 1 },
})
